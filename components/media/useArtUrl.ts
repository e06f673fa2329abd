import {skipToken, useQuery} from '@tanstack/react-query';
import {ApiError} from '../../api/apiError';
import {selectIsOnline} from '../../store/connectivity';
import {useRuntime} from '../../store/runtime';
import {useAppSelector} from '../../store/store';
import {loadArtUrl} from './artLoader';

const STALE_TIME_MS = 60 * 60_000;
const RETRY_COUNT = 5;
const DEFAULT_RETRY_DELAY_MS = 30_000;

/** Null while offline, while loading, and for a release that has no art. */
export function useArtUrl(releaseId: number | null): string | null {
  const runtime = useRuntime();
  const isOnline = useAppSelector(selectIsOnline);
  const {data: artUrl = null} = useQuery({
    queryKey: ['art', releaseId],
    queryFn:
      releaseId === null || !isOnline
        ? skipToken
        : ({signal}) => loadArtUrl(runtime, {releaseId, signal}),
    staleTime: STALE_TIME_MS,
    retry: RETRY_COUNT,
    retryDelay: (_failureCount, error) =>
      (error instanceof ApiError && error.retryAfterMs) ||
      DEFAULT_RETRY_DELAY_MS,
  });
  return isOnline ? artUrl : null;
}
