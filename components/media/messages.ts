import {defineScopedMessages} from '../../i18n/messages';

export const messages = defineScopedMessages('media', {
  playPreview: 'Play a preview of {title}',
  pausePreview: 'Pause the preview of {title}',
  loadingPreview: 'Stop loading the preview of {title}',
  previewOffline: 'Preview needs a connection',
  noPreview: 'No preview',
  previewFailed: 'The preview didn’t load. Try again in a moment.',
  itunesCredit: 'Provided courtesy of iTunes',
  appleMusic: 'Apple Music',
  listenOnAppleMusic: 'Listen to {title} on Apple Music',
  discogs: 'Discogs',
  discogsDisconnected: 'Bring your collection and wantlist',
  discogsConnected: 'Connected as {username}',
  discogsRevoked: 'Reconnect to keep your wantlist in step',
  discogsCredit: 'Data provided by Discogs.',

  tracklist: 'Tracklist',
  side: 'Side {side}',
  noTracklist: 'Discogs has no tracklist for this release.',
  tracklistUnlinked:
    'Edit this record and pick it from the catalogue to see its tracklist.',
  tracklistFailed: 'The tracklist didn’t load.',

  addToCollection: 'Add to Discogs collection',
  inCollection: 'In your Discogs collection',
  checkingCollection:
    'Discogs didn’t answer. We’re checking whether it was added, which can take two minutes.',
  pressingRequired:
    'To add this to your Discogs collection, first confirm which pressing you have.',
  addRefused: 'Discogs didn’t accept this release.',
  addFailed: 'Discogs didn’t confirm that. Try again; it won’t be added twice.',

  wantlistSynced: 'In sync with Discogs',
  wantlistSyncing: 'Syncing with Discogs…',
  wantlistPending:
    'Sending {count, plural, one {# change} other {# changes}} to Discogs…',
  wantlistOffline:
    '{count, plural, =0 {Syncs with Discogs} one {# change goes to Discogs} other {# changes go to Discogs}} when you’re back online',
  wantlistDelayed: 'Discogs is busy. We’ll keep trying.',
  wantlistUnreachable: 'Can’t reach Discogs right now. We’ll keep trying.',
  wantlistRefused:
    'Discogs didn’t accept {count, plural, one {# record} other {# records}}',
  revoked: 'Discogs needs reconnecting',
  reconnect: 'Reconnect Discogs',
  wantPending: 'Waiting to sync with Discogs',
  wantRefused: 'Not accepted by Discogs',
  wantUnlinked: 'Not on Discogs: typed by hand',
});
