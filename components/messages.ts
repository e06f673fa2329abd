import {defineScopedMessages} from '../i18n/messages';

export const messages = defineScopedMessages('components', {
  flipped: 'flipped',
  owned: 'owned',
  wanted: 'wanted',
  new: 'new',
  unidentifiedTitle: 'Not identified',
  possibleTitle: 'Maybe {title}',
  unidentifiedArtist: 'Riffle couldn’t name this sleeve',
});
