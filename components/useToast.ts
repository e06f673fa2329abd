import {useMemo} from 'react';
import {useIntl} from 'react-intl';
import {commonMessages} from '../i18n/commonMessages';
import {useAppDispatch} from '../store/store';
import {setToast} from '../store/toast';

export interface Toaster {
  showToast(message: string): void;
  showUndoToast(message: string, undoChange: () => Promise<unknown>): void;
  /** Runs `action` and shows a toast if it rejects. Never rejects itself. */
  runAction(action: () => Promise<unknown>): Promise<void>;
}

export function useToast(): Toaster {
  const dispatch = useAppDispatch();
  const {formatMessage} = useIntl();
  return useMemo(() => {
    const showToast = (message: string) => {
      dispatch(setToast({message}));
    };
    const runAction = async (action: () => Promise<unknown>) => {
      try {
        await action();
      } catch (error) {
        console.warn(error);
        showToast(formatMessage(commonMessages.actionFailed));
      }
    };
    return {
      showToast,
      runAction,
      showUndoToast(message, undoChange) {
        const label = formatMessage(commonMessages.undo);
        const onPress = () => runAction(undoChange);
        dispatch(setToast({message, action: {label, onPress}}));
      },
    };
  }, [dispatch, formatMessage]);
}
