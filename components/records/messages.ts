import {defineScopedMessages} from '../../i18n/messages';

export const messages = defineScopedMessages('records', {
  search: 'Artist, title, label or catalogue no.',
  recordCount: '{count, plural, one {# record} other {# records}}',
  matchCount:
    '{count, number} of {total, plural, one {# record} other {# records}}',
  noResultsTitle: 'Nothing found',
  noResultsBody: 'Check the spelling, or try fewer words.',
  edit: 'Edit',
  remove: 'Remove',
  moveToShelf: 'Move to shelf',
  deleted: 'Deleted {title}',
  removed: 'Removed {title} from your wantlist',
  moved: 'Moved {title} to your shelf',
  importCsv: 'Import from Discogs',
  addByHand: 'Add one by hand',
  missingTitle: 'This record is gone',
  missingBody: 'It was deleted, perhaps on another phone.',
});

export const fieldMessages = defineScopedMessages('recordFields', {
  artist: 'Artist',
  title: 'Title',
  label: 'Label',
  catalogNo: 'Catalogue no.',
  year: 'Year',
  format: 'Format',
  country: 'Country',
  barcode: 'Barcode',
  mediaCondition: 'Disc condition',
  sleeveCondition: 'Sleeve condition',
  notes: 'Notes',
  pressingChecked: 'Pressing checked',
});
