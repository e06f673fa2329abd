import {execFileSync} from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import path from 'node:path';
import {Command} from 'commander';
import {dependencies} from '../../package.json';
import {runCommand} from '../node/runCommand';
import {findDevelopmentSources} from './bundleSources';

const OUTPUT_DIRECTORY = 'build/bundles';
const PLATFORMS = ['ios', 'android'] as const;

/** Excluded from autolinking in react-native.config.js. */
const UNLINKED_PACKAGE = 'uilib-native';

const HERMES_COMPILER_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'node_modules/hermes-compiler/hermesc/win64-bin/hermesc.exe',
};

type Platform = (typeof PLATFORMS)[number];

interface ReactNativeConfig {
  dependencies: Record<string, {platforms: Record<Platform, unknown>}>;
}

/** Returns the standard output; a failure's error holds the standard error. */
function runScript(scriptPath: string, parameters: string[]): string {
  return execFileSync(process.execPath, [scriptPath, ...parameters], {
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function runReactNative(parameters: string[]): string {
  return runScript('node_modules/react-native/cli.js', parameters);
}

function listFiles(directory: string): string[] {
  return readdirSync(directory, {recursive: true, encoding: 'utf8'});
}

function checkBundle(platform: Platform): void {
  const directory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(directory, 'index.bundle');
  mkdirSync(directory, {recursive: true});
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.ts',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${directory}`,
  ]);

  const {sources} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const developmentSources = findDevelopmentSources(sources, process.cwd());
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle holds ${developmentSources.join(', ')}`,
    );
  }
  if (!listFiles(directory).some(name => name.endsWith('.tflite'))) {
    throw new Error(`The ${platform} assets lack the cover model`);
  }

  const bytecodePath = path.join(directory, 'index.hbc');
  execFileSync(
    HERMES_COMPILER_PATHS[process.platform] ?? 'hermesc',
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    {stdio: 'pipe'},
  );
  const megabytes = (statSync(bytecodePath).size / 1_000_000).toFixed(1);
  console.log(
    `${platform}: ${sources.length} modules, ${megabytes} MB of bytecode`,
  );
}

function checkCodegen(): void {
  const directory = path.join(OUTPUT_DIRECTORY, 'codegen');
  runReactNative(['codegen', '--platform=all', `--outputPath=${directory}`]);
  const fileNames = listFiles(directory).map(name => path.basename(name));
  // The billing module's Objective-C++ and Kotlin files import these.
  for (const expectedName of ['RiffleSpecs.h', 'NativeStoreBillingSpec.java']) {
    if (!fileNames.includes(expectedName)) {
      throw new Error(`Codegen did not write ${expectedName}`);
    }
  }
  console.log('codegen: the billing module has both of its specs');
}

function listLinkedPackages(platform: Platform): string[] {
  const config: ReactNativeConfig = JSON.parse(runReactNative(['config']));
  const expoConfig: {modules: {packageName: string}[]} = JSON.parse(
    runScript('node_modules/expo/bin/autolinking', [
      'resolve',
      `--platform=${platform === 'ios' ? 'apple' : platform}`,
      '--json',
    ]),
  );
  return [
    ...Object.keys(config.dependencies).filter(
      name => config.dependencies[name].platforms[platform],
    ),
    ...expoConfig.modules.map(module => module.packageName),
  ];
}

function checkAutolinking(platform: Platform): void {
  const linkedPackages = listLinkedPackages(platform);
  const nativePackages = Object.keys(dependencies).filter(
    name =>
      name !== UNLINKED_PACKAGE && existsSync(`node_modules/${name}/android`),
  );
  const missingPackages = nativePackages.filter(
    name => !linkedPackages.includes(name),
  );
  if (missingPackages.length > 0) {
    throw new Error(`${platform} does not link ${missingPackages.join(', ')}`);
  }
  console.log(`${platform}: ${nativePackages.length} native libraries linked`);
}

runCommand(
  new Command('check:bundles')
    .description('Runs the steps of a release build that need no native SDK.')
    .action(() => {
      rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
      PLATFORMS.forEach(checkAutolinking);
      checkCodegen();
      PLATFORMS.forEach(checkBundle);
    }),
);
