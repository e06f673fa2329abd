import type {IntlShape} from 'react-intl';
import type {Offer} from '../../services/billing';
import type {AppConfig} from '../../services/services';
import {messages} from './messages';

export function formatCharge(
  intl: IntlShape,
  {plan, displayPrice}: Offer,
): string {
  return intl.formatMessage(messages.charge, {plan, price: displayPrice});
}

export function formatTrial(
  intl: IntlShape,
  {trialDayCount}: Offer,
): string | null {
  return trialDayCount === null
    ? null
    : intl.formatMessage(messages.trial, {dayCount: trialDayCount});
}

export function formatRenewalTerms(
  intl: IntlShape,
  offer: Offer,
  platform: AppConfig['platform'],
): string {
  const trial = formatTrial(intl, offer);
  return intl.formatMessage(
    trial === null ? messages.paidTerms : messages.trialTerms,
    {
      trial,
      charge: formatCharge(intl, offer),
      renewal: intl.formatMessage(messages.renewal, {platform}),
    },
  );
}
