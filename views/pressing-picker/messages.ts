import {defineScopedMessages} from '../../i18n/messages';

export const messages = defineScopedMessages('pressingPicker', {
  title: 'Which pressing?',
  filter: 'Year, country, label or number',
  count: '{count, plural, one {# pressing} other {# pressings}}',
  yearUnknown: 'Year unknown',
  noResultsTitle: 'No pressing fits',
  noResultsBody: 'Try just the year or the country.',
});
