import {useEffect} from 'react';
import {useIntl, type IntlShape} from 'react-intl';
import {AccessibilityInfo} from 'react-native';
import type {DigCard, MissCard} from '../../dig/types';
import {commonMessages} from '../../i18n/commonMessages';
import {messages} from './messages';

export function getMissTitle(
  {formatMessage}: IntlShape,
  card: MissCard,
): string {
  if (card.candidates.length > 0) {
    return formatMessage(messages.unsureTitle);
  }
  return formatMessage(
    card.method === 'barcode'
      ? messages.barcodeUnknown
      : messages.notIdentified,
  );
}

function describeCard(intl: IntlShape, card: DigCard): string {
  if (card.kind === 'miss') {
    return getMissTitle(intl, card);
  }
  const {outcome, release} = card.candidate;
  return intl.formatMessage(messages.resultAnnouncement, {
    outcome: intl.formatMessage(commonMessages[outcome]),
    title: release.title,
    artist: release.artist,
  });
}

/** Reads each new card out to a screen reader. */
export function useCardAnnouncement(card: DigCard | null): void {
  const intl = useIntl();
  const announcement = card && describeCard(intl, card);
  useEffect(() => {
    if (announcement !== null) {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
  }, [announcement, card?.itemId]);
}
