import {defineScopedMessages} from '../../i18n/messages';

export const messages = defineScopedMessages('shelf', {
  title: 'Shelf',
  add: 'Add a record',
  showList: 'Show as a list',
  showGrid: 'Show as covers',
  sweep: 'Sweep',
  sortTitle: 'Sort by',
  sortLabel: 'Sort by: {sort}',
  recordLabel: '{title}, {artist}',
  emptyTitle: 'Your shelf, in one sweep',
  emptyBody:
    'Move your phone along the spines and Riffle reads them. No account, no connection.',
  sweepFirst: 'Sweep your first shelf',
});

export const sortMessages = defineScopedMessages('shelf.sort', {
  recent: 'Recently added',
  artist: 'Artist',
  title: 'Title',
  year: 'Year',
});
