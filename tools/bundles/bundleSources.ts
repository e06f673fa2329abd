import path from 'node:path';

const DEVELOPMENT_DIRECTORIES = ['dev', 'e2e', 'server', 'tools'];

/** Returns those of a source map's absolute `sources` that must not ship. */
export function findDevelopmentSources(
  sources: readonly string[],
  projectDirectory: string,
): string[] {
  return sources
    .map(source => path.relative(projectDirectory, source))
    .filter(source =>
      DEVELOPMENT_DIRECTORIES.includes(source.split(path.sep)[0]),
    );
}
