import type {ReleaseFields} from '../../recognition/release';
import {useLoadedMedia} from './useRecordMedia';

/** The album's own page once its media has loaded, otherwise null. */
export function useAppleMusicUrl(release: ReleaseFields): string | null {
  return useLoadedMedia(release)?.preview?.appleMusicUrl ?? null;
}
