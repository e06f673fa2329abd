import {defineScopedMessages} from '../../i18n/messages';

export const messages = defineScopedMessages('discogs', {
  title: 'Discogs',
  introductionTitle: 'Bring your Discogs along',
  introductionBody: 'It’s optional, and you can disconnect later.',
  importBenefit: 'Your collection, on the shelf',
  importBenefitBody: 'All your vinyl, with no duplicates.',
  wantlistBenefit: 'One wantlist',
  wantlistBenefitBody: 'Change it here or there, and both agree.',
  controlBenefit: 'You stay in charge',
  controlBenefitBody: 'Your collection changes only if you ask.',
  connect: 'Connect Discogs',
  signIn: 'Sign in with Discogs',
  otherSignIn: 'I already have a Riffle account',
  signInAgain: 'Sign in again',
  sessionExpired: 'Your session has ended. Sign in again to use Discogs.',
  offline: 'Discogs needs a connection. Your shelf works without one.',
  authorizationRefused: 'Discogs didn’t confirm the connection. Try again.',
  busy: 'Discogs is busy. Try again in a minute.',
  actionFailed: 'Can’t reach Discogs right now. Try again in a moment.',

  connected: 'Connected',
  revoked: 'Not connected',
  revokedBody:
    'Discogs no longer accepts this connection. Reconnect, and any waiting wantlist changes will be sent.',
  reconnect: 'Reconnect Discogs',

  collection: 'Collection',
  importFirst: 'Import collection',
  importAgain: 'Import again',
  neverImported: 'Not imported yet',
  importedOn: 'Imported {date, date, long}',
  importHint:
    'Adds vinyl that isn’t on your shelf yet. Your edits and notes are kept.',
  importSummary:
    '{addedCount, plural, =0 {Nothing new to add} one {# record added} other {# records added}}',
  importKnown:
    '{knownCount, plural, one {# was} other {# were}} already on your shelf.',
  importMissed:
    'Discogs didn’t list {missedCount, plural, one {# item} other {# items}}. Import again to look for {missedCount, plural, one {it} other {them}}.',
  viewShelf: 'View shelf',
  importing: 'Importing…',
  importSaving: 'Adding to your shelf…',
  importCount: '{readCount, number} of {totalCount, number}',
  importRunningHint: 'You can leave this screen. The import carries on.',
  importRateLimited:
    'Discogs asked us to slow down. The import will carry on from here.',
  importUnavailable:
    'Can’t reach Discogs right now. The import will carry on from here.',
  importOffline: 'The import finishes when you’re back online.',
  importRevoked: 'The import carries on when you reconnect.',
  stopImport: 'Stop import',

  wantlist: 'Wantlist',
  wantlistCheckedAt: 'Last checked {time, date, medium}, {time, time, short}',
  wantlistHint: 'Changes here and on Discogs are kept in step.',
  syncNow: 'Sync now',

  disconnect: 'Disconnect',
  disconnectTitle: 'Disconnect Discogs?',
  disconnectBody:
    'Your records stay in Riffle and on Discogs, but your wantlist stops syncing.',
  affiliation:
    'This application uses Discogs’ API but is not affiliated with, sponsored or endorsed by Discogs. ‘Discogs’ is a trademark of Zink Media, LLC.',
});
