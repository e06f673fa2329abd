import {defineScopedMessages} from '../../i18n/messages';

export const messages = defineScopedMessages('digSummary', {
  title: 'That’s a dig',
  duration:
    '{minuteCount, plural, =0 {Under a minute} one {# minute} other {# minutes}}',
  wanted: 'From your wantlist',
  listenLater: 'Listen later',
  others: 'Flipped through',
  openJournal: 'Open in Journal',
});
