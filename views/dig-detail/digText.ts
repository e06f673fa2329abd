import {isThisYear} from 'date-fns/isThisYear';
import {isToday} from 'date-fns/isToday';
import {isYesterday} from 'date-fns/isYesterday';
import type {IntlShape} from 'react-intl';
import type {Dig} from '../../database/schema/digs';
import {joinDetails} from '../../helpers/format';
import {messages} from './messages';

export function formatDigName(
  intl: IntlShape,
  {place, startedAt}: Dig,
): string {
  return (
    place ??
    intl.formatMessage(messages.unnamedDig, {
      weekday: intl.formatDate(startedAt, {weekday: 'long'}),
    })
  );
}

export function formatDigDate(intl: IntlShape, {startedAt}: Dig): string {
  if (isToday(startedAt)) {
    return intl.formatMessage(messages.today);
  }
  if (isYesterday(startedAt)) {
    return intl.formatMessage(messages.yesterday);
  }
  return intl.formatDate(startedAt, {
    day: 'numeric',
    month: 'long',
    year: isThisYear(startedAt) ? undefined : 'numeric',
  });
}

function formatDigDuration(intl: IntlShape, {startedAt, endedAt}: Dig): string {
  if (endedAt === null) {
    return intl.formatMessage(messages.inProgress);
  }
  const minutes = Math.max(1, Math.round((endedAt - startedAt) / 60_000));
  return minutes < 60
    ? intl.formatMessage(messages.minutes, {minutes})
    : intl.formatMessage(messages.hours, {
        hours: Math.floor(minutes / 60),
        minutes: minutes % 60,
      });
}

export function formatDigDateAndDuration(intl: IntlShape, dig: Dig): string {
  return joinDetails(formatDigDate(intl, dig), formatDigDuration(intl, dig));
}
