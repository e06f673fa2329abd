import {useState} from 'react';
import type {MessageDescriptor} from 'react-intl';
import {usePremiumGate} from '../../components/usePremiumGate';
import type {MissCard} from '../../dig/types';
import {commonMessages} from '../../i18n/commonMessages';
import {selectIsOnline} from '../../store/connectivity';
import {useAppSelector} from '../../store/store';
import {messages} from './messages';
import {useDigController} from './useDigController';

export function useLookCloser(card: MissCard) {
  const controller = useDigController();
  const runIfPremium = usePremiumGate();
  const isOnline = useAppSelector(selectIsOnline);
  const [isBusy, setIsBusy] = useState(false);
  const [problem, setProblem] = useState<MessageDescriptor | null>(null);

  async function sendPhoto(photo: Uint8Array) {
    if (!isOnline) {
      setProblem(commonMessages.needsConnection);
      return;
    }
    setIsBusy(true);
    setProblem(null);
    try {
      const isFound = await controller.lookCloser(card, photo);
      setProblem(isFound ? null : messages.lookCloserEmpty);
    } catch {
      setProblem(messages.lookCloserFailed);
    }
    setIsBusy(false);
  }

  return {
    isBusy,
    problem,
    lookCloser: (photo: Uint8Array) =>
      runIfPremium('lookCloser', () => sendPhoto(photo)),
  };
}
