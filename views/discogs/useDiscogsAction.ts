import {useMutation} from '@tanstack/react-query';
import {useIntl} from 'react-intl';
import {ApiError} from '../../api/apiError';
import {useToast} from '../../components/useToast';
import {selectIsOnline} from '../../store/connectivity';
import {useRuntime, type AppRuntime} from '../../store/runtime';
import {useAppSelector} from '../../store/store';
import {messages} from './messages';

function getErrorMessage(error: unknown) {
  switch (error instanceof ApiError && error.code) {
    case 'discogsAuthorizationRefused':
      return messages.authorizationRefused;
    case 'providerBusy':
    case 'rateLimited':
      return messages.busy;
    default:
      return messages.actionFailed;
  }
}

/** Returns the `Button` props for an action that needs the server. */
export function useDiscogsAction(
  action: (runtime: AppRuntime) => Promise<unknown>,
) {
  const runtime = useRuntime();
  const {formatMessage} = useIntl();
  const {showToast} = useToast();
  const isOnline = useAppSelector(selectIsOnline);
  const {mutate, isPending} = useMutation({
    mutationFn: () => action(runtime),
    onError: error => showToast(formatMessage(getErrorMessage(error))),
  });
  return {onPress: () => mutate(), isBusy: isPending, isDisabled: !isOnline};
}
