import {stat} from 'node:fs/promises';
import path from 'node:path';
import {SingleBar} from 'cli-progress';
import {Command} from 'commander';
import {parsePositiveNumber, runCommand} from '../node/runCommand';
import {buildCatalog, type BuildReport} from './buildCatalog';
import {readVinylReleases} from './sourceRelease';

const BYTES_PER_MEGABYTE = 1_000_000;

interface Options {
  releases: string;
  covers?: string[];
  maxMegabytes?: number;
  output: string;
}

/** Reads the date in a name such as `discogs_20261001_releases.xml.gz`. */
function getDumpDate(dumpPath: string): string | null {
  const match = /_(\d{4})(\d\d)(\d\d)_/.exec(path.basename(dumpPath));
  return match === null ? null : match.slice(1).join('-');
}

function printReport(outputPath: string, report: BuildReport): void {
  const {releaseCount, albumCount, coverCount, byteCount} = report.info;
  for (const coverPath of report.unreadableCoverPaths) {
    console.warn(`Skipped ${coverPath}: not a readable image`);
  }
  console.log(
    `Wrote ${outputPath}: ${releaseCount} releases, ${albumCount} albums, ${coverCount} covers, ` +
      `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB (${Math.round(byteCount / releaseCount)} bytes a release)`,
  );
  if (report.droppedReleaseCount > 0) {
    console.log(
      `Dropped ${report.droppedReleaseCount} releases, including ${report.droppedAlbumCount} whole albums, to fit --max-megabytes`,
    );
  }
}

async function runBuild(options: Options): Promise<void> {
  const {size} = await stat(options.releases);
  const progressBar = new SingleBar({
    format: '{step} [{bar}] {percentage}% ({eta_formatted} left)',
  });
  progressBar.start(size, 0, {step: 'Reading releases'});
  const report = await buildCatalog({
    releases: readVinylReleases(options.releases, byteCount =>
      progressBar.update(byteCount, {
        step: byteCount < size ? 'Reading releases' : 'Indexing names',
      }),
    ),
    outputPath: options.output,
    dumpDate: getDumpDate(options.releases),
    coverDirectories: options.covers,
    maxByteCount: (options.maxMegabytes ?? Infinity) * BYTES_PER_MEGABYTE,
    onCoverProgress(fileIndex, fileCount) {
      progressBar.setTotal(fileCount);
      progressBar.update(fileIndex + 1, {step: 'Embedding covers'});
    },
  }).finally(() => progressBar.stop());
  printReport(options.output, report);
}

runCommand(
  new Command('catalog:build')
    .description('Builds the catalog from a Discogs releases dump.')
    .requiredOption('--releases <file>', 'the dump, .xml.gz or .xml')
    .option('--covers <directory...>', 'holds covers named <releaseId>.jpg')
    .option(
      '--max-megabytes <number>',
      'drops releases until the file fits',
      parsePositiveNumber,
    )
    .requiredOption('--output <file>', 'the catalog to write')
    .action(runBuild),
);
