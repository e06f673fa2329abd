jest.mock('expo', () => ({}));

// Hermes has none of these.
delete Intl.DisplayNames;
delete Intl.ListFormat;
delete Intl.Locale;
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.Segmenter;
delete Intl.supportedValuesOf;

require('./polyfills');

it.each([
  [1, '1 record'],
  [1200, '1,200 records'],
])('formats the plural of %i on Hermes', (count, expectedText) => {
  const {intl} = require('../i18n/intl');
  const message = {
    id: 'recordCount',
    defaultMessage: '{count, plural, one {# record} other {# records}}',
  };

  expect(intl.formatMessage(message, {count})).toBe(expectedText);
});

it("formats a date skeleton with the locale's hour cycle on Hermes", () => {
  const {intl} = require('../i18n/intl');
  const message = {id: 'time', defaultMessage: '{date, date, ::jmm}'};
  const date = new Date(2027, 0, 9, 15, 30);

  expect(intl.formatMessage(message, {date})).toBe('15:30');
});
