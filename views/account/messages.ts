import {defineScopedMessages} from '../../i18n/messages';

export const messages = defineScopedMessages('account', {
  title: 'Account',

  signInTitle: 'Your shelf on every phone',
  signInBody:
    'A free account syncs your records, wantlist and digs. Spine photos stay on this phone.',
  expiredTitle: 'Sign in again',
  expiredBody:
    'Your session{name, select, none {} other { as {name}}} has ended. Your changes are safe on this phone and will sync once you’re back.',
  continueWithApple: 'Continue with Apple',
  continueWithGoogle: 'Continue with Google',
  continueWithDiscogs: 'Continue with Discogs',
  continueWithEmail: 'Continue with email',
  signInOffline: 'Signing in needs a connection. Your shelf works without one.',
  privacy: 'How Riffle handles your data',
  staySignedOut: 'Stay signed out',

  unnamedAccount: 'Your account',
  signedInWith:
    'Signed in with {provider, select, apple {Apple} google {Google} discogs {Discogs} other {email}}',

  syncSection: 'Sync',
  synced: 'Up to date',
  syncedAt: 'Last synced {syncedAt, date, medium} at {syncedAt, time, short}',
  syncing: 'Syncing',
  checking: 'Looking for changes from your other phones',
  pending: '{pendingCount, plural, one {# change} other {# changes}} to send',
  offline: 'Offline',
  failed: 'Couldn’t sync',
  waiting:
    '{pendingCount, plural, =0 {Riffle will try} one {# change is safe on this phone. Riffle will try} other {# changes are safe on this phone. Riffle will try}} again by itself.',
  rejected:
    '{rejectedCount, plural, one {# change wasn’t} other {# changes weren’t}} accepted and {rejectedCount, plural, one {is} other {are}} only on this phone.',
  syncNow: 'Sync now',
  ownedCount: 'on the shelf',
  wantedCount: 'wanted',
  digCount: '{digCount, plural, one {dig} other {digs}}',

  conflictTitle: 'This phone has another account’s records',
  conflictBody:
    'Nothing syncs until you choose. Add them to this account, or remove them from this phone.',
  merge: 'Add them to this account',
  replace: 'Remove them from this phone',
  replaceTitle: 'Remove them from this phone?',
  replaceBody:
    'Records, wantlist, digs and spine photos are removed from this phone.{unsyncedCount, plural, =0 {} one { # change never synced and will be lost.} other { # changes never synced and will be lost.}} If you deleted that account, this is the only copy.',
  replaceConfirm: 'Remove',

  connectionsSection: 'Connections',

  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutBody:
    'Your records stay on this phone.{pendingCount, plural, =0 {} one { # change will sync when you sign in again.} other { # changes will sync when you sign in again.}}',
  deleteAccount: 'Delete account',
  deleteTitle: 'Delete your account?',
  deleteBody:
    'Your account and everything synced to it are erased from Riffle’s server for good. The records on this phone stay. A Premium subscription is not cancelled: do that in your phone’s store.',
  deleted: 'Your account is deleted',
  deleteFailed:
    'We couldn’t delete your account. Check your connection and try again.',
  revokeAppleBody:
    'One step is left. Open your iPhone’s Settings, tap your name, then Sign in with Apple, and remove Riffle.',
});
