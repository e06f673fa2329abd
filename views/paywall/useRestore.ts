import {useState} from 'react';
import {useIntl} from 'react-intl';
import {useToast} from '../../components/useToast';
import {useRuntime} from '../../store/runtime';
import {restorePurchases} from '../../sync/entitlement';
import {messages} from './messages';

/** Restores the store account's subscription and shows the result in a toast. */
export function useRestore() {
  const {formatMessage} = useIntl();
  const runtime = useRuntime();
  const {showToast} = useToast();
  const [isRestoring, setIsRestoring] = useState(false);

  async function restorePlan() {
    setIsRestoring(true);
    const message = await restorePurchases(runtime).then(
      isPremium => (isPremium ? messages.restored : messages.nothingToRestore),
      () => messages.restoreFailed,
    );
    setIsRestoring(false);
    showToast(formatMessage(message));
  }

  return {isRestoring, restorePlan};
}
