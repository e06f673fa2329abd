import {intl} from '../../i18n/intl';
import {formatDigDateAndDuration, formatDigName} from './digText';

const STARTED_AT = new Date(2020, 5, 13, 12).getTime();

it('names a dig without a place after its weekday', () => {
  expect(formatDigName(intl, {place: null, startedAt: STARTED_AT})).toBe(
    'Saturday dig',
  );
});

it.each([
  [STARTED_AT + 5_000, '1 min'],
  [STARTED_AT + 48 * 60_000, '48 min'],
  [STARTED_AT + 120 * 60_000, '2 h'],
  [STARTED_AT + 95 * 60_000, '1 h 35 min'],
  [null, 'In progress'],
])('formats endedAt %s as "%s"', (endedAt, expectedDuration) => {
  expect(formatDigDateAndDuration(intl, {startedAt: STARTED_AT, endedAt})).toBe(
    `13 June 2020 · ${expectedDuration}`,
  );
});
