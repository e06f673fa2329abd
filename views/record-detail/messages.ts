import {defineScopedMessages} from '../../i18n/messages';

export const messages = defineScopedMessages('recordDetail', {
  share: 'Share',
  more: 'More actions',
  shareText: '{title} by {artist}',
  zoomSpine: 'Enlarge the spine photo',
  details: 'Details',
  pressing: 'Pressing',
  pressingChecked: 'Checked',
  pressingNotChecked: 'Not checked',
  pressingHint:
    'Riffle knows the album, but not which pressing this is, so the label, number and year may be another pressing’s.',
  rating: 'Your rating',
  ratingValue: '{rating} of {max}',
  collectionFolder: 'Discogs folder',
  added: 'Added',
  addedValue:
    '{date, date, long}, {source, select, sweep {in a sweep} dig {in a dig} import {by import} other {by hand}}',
  match: 'Match',
  matchConfidence: '{confidence, number, percent} sure',
  matchCorrected: 'Corrected by you',
});
