import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

interface Manifest {
  license?: string;
  dependencies?: Record<string, string>;
}

interface Licence {
  name: string;
  /** The SPDX expression. */
  type: string;
  /** Null when the package ships no licence file. */
  text: string | null;
}

// The dependencies of these are mostly build tools, which are not shipped.
const TOOLCHAIN_PACKAGES = new Set([
  'expo',
  'expo-asset',
  'react-native',
  'react-native-worklets',
]);
const LICENCE_FILE_PATTERN = /^(licen[cs]e|copying)/i;
const FONT_LICENCE_SUFFIX = '-LICENSE.txt';

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** Drops ruled lines and joins hard-wrapped ones, so that the text reflows on a narrow screen. */
function readLicenceText(file: string): string {
  return readFileSync(file, 'utf8')
    .replace(/^\s*[-=*]{5,}\s*$/gm, '')
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

/** Follows Node's module resolution upwards from `directory`. */
function findPackageDirectory(name: string, directory: string): string {
  const candidate = path.join(directory, 'node_modules', name);
  if (existsSync(candidate)) {
    return candidate;
  }
  if (directory === path.dirname(directory)) {
    throw new Error(`package ${name} is not installed`);
  }
  return findPackageDirectory(name, path.dirname(directory));
}

function addDependencies(directory: string, licences: Map<string, Licence>) {
  for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
    if (licences.has(name) || name.startsWith('@types/')) {
      continue;
    }
    const packageDirectory = findPackageDirectory(name, directory);
    const fileName = readdirSync(packageDirectory).find(entry =>
      LICENCE_FILE_PATTERN.test(entry),
    );
    licences.set(name, {
      name,
      type: readManifest(packageDirectory).license ?? '',
      text: fileName
        ? readLicenceText(path.join(packageDirectory, fileName))
        : null,
    });
    if (!TOOLCHAIN_PACKAGES.has(name)) {
      addDependencies(packageDirectory, licences);
    }
  }
}

/** Returns the licences of the fonts, then of the runtime packages by name. */
export function collectLicences(projectDirectory: string): Licence[] {
  const fontDirectory = path.join(projectDirectory, 'assets/fonts');
  const fontLicences = readdirSync(fontDirectory)
    .filter(fileName => fileName.endsWith(FONT_LICENCE_SUFFIX))
    .map(fileName => ({
      name: path.basename(fileName, FONT_LICENCE_SUFFIX),
      type: 'OFL-1.1',
      text: readLicenceText(path.join(fontDirectory, fileName)),
    }));
  const packageLicences = new Map<string, Licence>();
  addDependencies(projectDirectory, packageLicences);
  return [
    ...fontLicences,
    ...[...packageLicences.values()].sort((a, b) =>
      a.name.localeCompare(b.name),
    ),
  ];
}
