import {queryOptions, useQuery} from '@tanstack/react-query';
import {readData, type Api} from '../../api/client';
import type {ReleaseFields} from '../../recognition/release';
import {selectIsOnline} from '../../store/connectivity';
import {useRuntime} from '../../store/runtime';
import {useAppSelector} from '../../store/store';

const STALE_TIME_MS = 60 * 60_000;

function fetchMedia(api: Api, releaseId: number) {
  return readData(
    api.anonymous.GET('/records/{releaseId}/media', {
      params: {path: {releaseId}},
    }),
  );
}

export type RecordMedia = Awaited<ReturnType<typeof fetchMedia>>;

/** The query must stay disabled while `releaseId` is null. */
export function getMediaQuery(api: Api, releaseId: number | null) {
  return queryOptions({
    queryKey: ['media', releaseId],
    queryFn: () => fetchMedia(api, releaseId ?? 0),
    staleTime: ({state: {data}}) =>
      data?.discogsStatus === 'unavailable' ||
      data?.previewStatus === 'unavailable'
        ? 0
        : STALE_TIME_MS,
    retry: false,
  });
}

/** Each request spends the providers' shared quota, so lists must not use it. */
export function useRecordMedia({releaseId}: ReleaseFields) {
  const {api} = useRuntime();
  const isOnline = useAppSelector(selectIsOnline);
  return useQuery({
    ...getMediaQuery(api, releaseId),
    enabled: isOnline && releaseId !== null,
  });
}

/** Returns what a tap or another component has loaded. It requests nothing. */
export function useLoadedMedia({releaseId}: ReleaseFields) {
  const {api} = useRuntime();
  return useQuery({...getMediaQuery(api, releaseId), enabled: false}).data;
}
