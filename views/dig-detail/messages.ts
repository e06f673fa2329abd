import {defineScopedMessages} from '../../i18n/messages';

export const messages = defineScopedMessages('digDetail', {
  unnamedDig: '{weekday} dig',
  today: 'Today',
  yesterday: 'Yesterday',
  inProgress: 'In progress',
  minutes: '{minutes} min',
  hours: '{hours} h{minutes, plural, =0 {} other { # min}}',
  listenLater: 'Listen later',
  sleeves: 'Every sleeve',
  rename: 'Rename dig',
  placePlaceholder: 'Shop, fair or market',
  delete: 'Delete dig',
  deleteTitle: 'Delete this dig?',
  deleteBody:
    'Its sleeves and notes go too, and this can’t be undone. Your shelf and wantlist stay as they are.',
  deleted: 'Dig deleted',
  sleeveTitle: 'This sleeve',
  addNote: 'Add a note',
  editNote: 'Edit note',
  noteTitle: 'Note',
  notePlaceholder: 'Condition, which crate, why it caught your eye',
  addToListenLater: 'Listen later',
  removeFromListenLater: 'Clear from Listen later',
  cleared: 'Cleared from Listen later',
  lockedTitle: 'This dig is kept for you',
  lockedBody:
    'The free journal shows your latest dig. Premium opens every one.',
  unlock: 'Unlock with Premium',
  missingTitle: 'This dig is gone',
  missingBody: 'It was deleted, here or on another phone.',
});
