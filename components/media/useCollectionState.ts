import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useIntl} from 'react-intl';
import {ApiError} from '../../api/apiError';
import {readData} from '../../api/client';
import {selectIsOnline} from '../../store/connectivity';
import {useRuntime} from '../../store/runtime';
import {useAppSelector} from '../../store/store';
import {refreshStatus} from '../../sync/discogs/connection';
import {useToast} from '../useToast';
import {messages} from './messages';

const PATH = '/discogs/collection/{releaseId}';
const CHECK_INTERVAL_MS = 10_000;
const STALE_TIME_MS = 10 * 60_000;

/** Whether `username`'s collection holds the release, and the way to add it. */
export function useCollectionState(username: string, releaseId: number) {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const {formatMessage} = useIntl();
  const {showToast} = useToast();
  const isOnline = useAppSelector(selectIsOnline);
  const queryKey = ['collection', username, releaseId];
  const options = {params: {path: {releaseId}}};

  const {data} = useQuery({
    queryKey,
    queryFn: () => readData(runtime.api.bearer.GET(PATH, options)),
    enabled: isOnline,
    retry: false,
    staleTime: STALE_TIME_MS,
    refetchInterval: ({state}) =>
      state.data?.state === 'checking' && CHECK_INTERVAL_MS,
  });

  const {mutate, isPending} = useMutation({
    mutationFn: () => readData(runtime.api.bearer.PUT(PATH, options)),
    // A slower read from before the add must not overwrite its result.
    onMutate: () => queryClient.cancelQueries({queryKey}),
    onSuccess: reply => queryClient.setQueryData(queryKey, reply),
    onError(error) {
      const code = error instanceof ApiError ? error.code : null;
      if (code === 'discogsRevoked' || code === 'discogsNotConnected') {
        showToast(formatMessage(messages.revoked));
        refreshStatus(runtime).catch(() => undefined);
      } else {
        showToast(
          formatMessage(
            code === 'discogsRefused'
              ? messages.addRefused
              : messages.addFailed,
          ),
        );
      }
    },
  });

  return {
    state: data?.state,
    isAdding: isPending,
    addToCollection: () => mutate(),
  };
}
