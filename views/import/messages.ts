import {defineScopedMessages} from '../../i18n/messages';

export const messages = defineScopedMessages('import', {
  title: 'Import',
  introBody:
    'Import a Discogs collection or wantlist, or a file exported from Riffle. It’s read on your phone, and nothing is added twice.',
  stepExport:
    'On discogs.com, request an export of your collection or wantlist.',
  stepDownload: 'Download the CSV file. If it comes as a ZIP, unzip it first.',
  stepChoose: 'Choose it here, and check the preview before anything is added.',
  openDiscogs: 'Open Discogs exports',
  chooseFile: 'Choose a CSV file',
  chooseAnother: 'Choose another file',
  reading: 'Reading your file',
  importing: 'Importing your records',
  progress: '{processedCount, number} of {totalCount, number}',
  newCount: 'new',
  existingCount: 'already here',
  skippedCount: 'skipped',
  destination: 'Add to',
  owned: 'Shelf',
  wanted: 'Wantlist',
  ignoredColumns: 'Columns Riffle doesn’t keep: {headers}',
  skippedSection: 'Skipped',
  warningSection: 'Included, but worth a look',
  newSection: 'New records',
  row: 'Row {rowNumber}',
  confirm: 'Import {count, plural, one {# record} other {# records}}',
  nothingNew: 'There’s nothing new in this file.',
  updateExisting: 'Update {count, plural, one {# record} other {# records}}',
  linkedNote:
    '{count, plural, one {# record} other {# records}} that you already have will gain details from this file. Your own edits are kept.',
  saveFailed:
    'The import didn’t finish, so nothing was added. Check that your phone has free space and try again.',
  doneTitle:
    '{count, plural, =0 {Records updated} one {# record added} other {# records added}}',
  doneBody: 'Dig now knows them, with or without a connection.',
  showOwned: 'Show my shelf',
  showWanted: 'Show my wantlist',
  errorTitle: 'Riffle can’t read this file',
  ambiguousDateTitle: 'Which comes first?',
  dayFirst: 'Day first (31/12)',
  monthFirst: 'Month first (12/31)',
});

export const errorMessages = defineScopedMessages('import.error', {
  tooLarge:
    'It’s larger than {maxMegabytes} MB. Check that it’s the CSV export, or split it into smaller files.',
  notUtf8:
    'It isn’t CSV text. Unzip it, or save it from your spreadsheet as “CSV UTF-8”.',
  unreadable:
    'Check that it has finished downloading. If it comes from a spreadsheet, save it as “CSV UTF-8”.',
  missingHeader:
    'It has no row of column names with Artist and Title. Choose a Discogs or Riffle export.',
  noRows: 'It has column names but no records.',
  unbalancedQuote:
    'A quotation mark in row {rowNumber} is out of place. Fix that row, or export the file again.',
  ambiguousDate:
    'The date “{value}” in row {rowNumber} could start with the day or the month.',
});

export const issueMessages = defineScopedMessages('import.issue', {
  notVinyl: 'Not vinyl: {value}',
  missingName: '{header} is empty',
  extraCells: 'It has more cells than the file has columns',
  notUtf8: '{header} has unreadable letters. Save the file as “CSV UTF-8”.',
  tooLong: '{header} is too long',
  invalidId: '“{value}” isn’t a valid {header}',
  unknownMedium:
    'May not include vinyl. The file cuts its format short: {value}…',
  invalidValue: '{header} was left out, as Riffle can’t read “{value}”',
});
