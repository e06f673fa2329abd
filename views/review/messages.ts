import {defineScopedMessages} from '../../i18n/messages';

export const messages = defineScopedMessages('review', {
  title: 'Review',
  matchedCount: '{count, number} matched',
  unsureCount: '{count, plural, one {# needs} other {# need}} your eye',
  unsure: 'Unsure',
  matched: 'Matched',
  onShelf: 'Already on your shelf',
  skipped: 'Skipped',
  identifying: 'Matching…',
  noCandidates: 'Nothing in the catalogue fits “{text}”.',
  search: 'Search',
  skip: 'Skip',
  typeIn: 'Type it in',
  artist: 'Artist',
  albumTitle: 'Title',
  changeTitle: 'Change this match',
  changeBody: 'The spine reads “{text}”.',
  searchCatalog: 'Search the catalogue',
  skipSpine: 'Skip this spine',
  notAddedAgain: 'Won’t be added again',
  markAnotherCopy: 'It’s another copy',
  markSameCopy: 'It’s the copy already on my shelf',
  anotherCopy: 'Another copy',
  onWantlist: 'On your wantlist',
  leftOff: 'Left off your shelf',
  confirm:
    '{count, plural, =0 {Finish} one {Add # record to shelf} other {Add # records to shelf}}',
  added:
    '{count, plural, =0 {No new records added} one {# record added to your shelf} other {# records added to your shelf}}',
  unsureLeftTitle:
    '{count, plural, one {# spine is} other {# spines are}} still unsure',
  unsureLeftBody:
    'Riffle doesn’t guess, so {count, plural, one {it} other {they}} will be left off your shelf.',
  unsureLeftConfirm: 'Leave {count, plural, one {it} other {them}} off',
  keepReviewing: 'Keep reviewing',
  wantlistTitle:
    'Take {count, plural, one {this record} other {these # records}} off your wantlist?',
  wantlistMore: '{names} and {count, number} more',
  wantlistRemove: 'Take off wantlist',
  wantlistKeep: 'Keep on wantlist',
  discard: 'Discard sweep',
  discardTitle: 'Discard this sweep?',
  discardBody:
    'Its {count, plural, one {spine photo is} other {# spine photos are}} deleted and nothing is added to your shelf.',
  emptyTitle: 'No spines were read',
  emptyBody:
    'Hold the phone upright, close enough that one row of records fills the screen, and move slowly. The torch helps in a dim room.',
  sweepAgain: 'Sweep again',
});
