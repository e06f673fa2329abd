import {defineScopedMessages} from '../../i18n/messages';

export const messages = defineScopedMessages('journal', {
  title: 'Journal',
  emptyTitle: 'Every dig, remembered',
  emptyBody:
    'What you flipped through, where you were, and what to hear when you get home.',
  startDig: 'Go digging',
  lockedDig: '{name}, {date}, locked',
  olderDigsKept: 'Older digs are kept.',
  unlock: 'Unlock with Premium',
});
