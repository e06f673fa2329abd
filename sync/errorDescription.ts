const MAX_FRAME_COUNT = 50;
const MAX_FRAME_LENGTH = 200;
const ERROR_NAME_PATTERN = /^\w{1,100}$/;

// Hermes writes "    at functionName (address at /path/main.jsbundle:1:4821)".
const FRAME_PATTERN = /^ +at (?:(.+) \()?(?:address at )?(\S+):(\d+):(\d+)\)?$/;

interface ErrorDescription {
  errorName: string;
  /** In the form that metro-symbolicate reads. */
  frames: string[];
}

function formatFrame(line: string): string | null {
  const match = FRAME_PATTERN.exec(line);
  if (match === null) {
    return null;
  }
  const [, functionName = 'anonymous', location, lineNumber, column] = match;
  // On iOS the directory holds an id of the installation.
  const fileName = location.split(/[?&]/)[0].split('/').filter(Boolean).pop();
  return `${functionName}@${fileName}:${lineNumber}:${column}`.slice(
    -MAX_FRAME_LENGTH,
  );
}

/**
 * Returns the error's type and code positions. The message is left out: it can
 * quote record text, SQL parameters or a token.
 */
export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof Error)) {
    return {errorName: typeof error, frames: []};
  }
  return {
    errorName: ERROR_NAME_PATTERN.test(error.name) ? error.name : 'Error',
    frames: (error.stack ?? '')
      .replace(error.message, '')
      .split('\n')
      .flatMap(line => formatFrame(line) ?? [])
      .slice(0, MAX_FRAME_COUNT),
  };
}
