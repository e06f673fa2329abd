import {useRef} from 'react';
import {useIntl} from 'react-intl';
import {useDialogs} from '../../components/dialogs/dialogs';
import {useToast} from '../../components/useToast';
import type {DigController} from '../../dig/digController';
import {useNavigator} from '../../services/navigator';
import {messages} from './messages';

/** Asks first only when sleeves in "Check these" would be left unanswered. */
export function useEndDig(
  controller: DigController,
  digId: string,
): () => Promise<void> {
  const {formatMessage} = useIntl();
  const navigator = useNavigator();
  const {confirmAction} = useDialogs();
  const {runAction} = useToast();
  const isEnding = useRef(false);

  async function endDig() {
    const count = controller.store.getState().checks.length;
    const isConfirmed =
      count === 0 ||
      (await confirmAction({
        title: formatMessage(messages.endTitle),
        body: formatMessage(messages.endWithChecks, {count}),
        confirmLabel: formatMessage(messages.endDig),
        cancelLabel: formatMessage(messages.keepDigging),
      }));
    if (!isConfirmed) {
      return;
    }
    const summary = await controller.finish();
    if (summary.flipped === 0) {
      await navigator.close();
    } else {
      navigator.replace('DigSummary', {digId});
    }
  }

  return async () => {
    if (!isEnding.current) {
      isEnding.current = true;
      await runAction(endDig);
      isEnding.current = false;
    }
  };
}
