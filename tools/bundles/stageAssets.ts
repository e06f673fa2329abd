import {Command, Option} from 'commander';
import {runCommand} from '../node/runCommand';
import {stageNativeAssets, type NativeBuild} from './nativeAssets';

interface Options {
  platform: NativeBuild['platform'];
  buildType: string;
  output: string;
}

runCommand(
  new Command('stageAssets')
    .description('Packages the catalog and fonts. Gradle and Xcode run it.')
    .addOption(
      new Option('--platform <name>')
        .choices(['ios', 'android'])
        .makeOptionMandatory(),
    )
    .requiredOption(
      '--build-type <name>',
      'a release unless it starts with debug',
    )
    .requiredOption('--output <directory>', "the root of the app's assets")
    .action(({platform, buildType, output}: Options) =>
      stageNativeAssets({
        platform,
        isRelease: !/^debug/i.test(buildType),
        environment: process.env,
        outputDirectory: output,
      }),
    ),
);
