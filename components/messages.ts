import {defineScopedMessages} from '../i18n/messages';

export const messages = defineScopedMessages('components', {
  flipped: 'flipped',
  owned: 'owned',
  wanted: 'wanted',
  new: 'new',
  unidentifiedTitle: 'Not identified',
  possibleTitle: 'Maybe {title}',
  unidentifiedArtist: 'Riffle couldn’t name this sleeve',
  searchLabel: 'Artist, title, catalogue no. or barcode',
  searchPromptTitle: 'Name the record',
  searchPromptBody:
    'A few letters of the artist and title are enough. It works with no signal.',
  noAlbumsTitle: 'Nothing by that name',
  noAlbumsBody: 'Check the spelling, or try the artist and title together.',
  badBarcodeTitle: 'Check that barcode',
  badCheckDigit:
    'The check digit is wrong, so a number was mistyped. Include the small digits at each end.',
  ownerConflict:
    'This phone has another account’s records. Nothing syncs until you choose what to do with them.',
  resolveOwnerConflict: 'Choose',
});
