import {InvalidArgumentError, type Command} from 'commander';

/** Runs `command`, printing an error as one line and exiting with status 1. */
export function runCommand(command: Command): void {
  command.parseAsync().catch((error: Error) => {
    command.error(`error: ${error.message}`);
  });
}

export function parsePositiveNumber(text: string): number {
  const value = Number(text);
  if (!(value > 0 && Number.isFinite(value))) {
    throw new InvalidArgumentError('It must be a positive number.');
  }
  return value;
}
