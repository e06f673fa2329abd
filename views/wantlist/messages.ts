import {defineScopedMessages} from '../../i18n/messages';

export const messages = defineScopedMessages('wantlist', {
  title: 'Wantlist',
  add: 'Add to wantlist',
  searchCatalog: 'Search the catalogue',
  emptyTitle: 'What are you hunting?',
  emptyBody:
    'List the records you want. Riffle buzzes twice when you flip past one in a shop.',
  added: 'Added {title} to your wantlist',
  alreadyWanted: '{title} is already on your wantlist',
  alreadyOwnedTitle: 'You already own {title}',
  alreadyOwnedBody: 'Dig will still show it as owned.',
  addAnyway: 'Want another copy',
});
