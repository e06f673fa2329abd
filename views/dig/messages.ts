import {defineScopedMessages} from '../../i18n/messages';

export const messages = defineScopedMessages('dig', {
  title: 'Dig',
  headline: 'Flip. Feel. Know.',
  body: 'Point at a sleeve and your phone tells your hand. No signal needed.',
  owned: 'One long buzz',
  wanted: 'Two short buzzes',
  new: 'No buzz',
  place: 'Shop or fair (optional)',
  start: 'Start dig',
  resume: 'Resume dig',
  inProgress: 'In progress since {startedAt, date, ::EEEjmm}',
  unnamed: 'Your dig',
  featuredTitle: 'The Next Find',
  featuredArtist: 'Somewhere in this crate',
});
