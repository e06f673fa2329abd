import {selectActivePreview} from '../../store/player';
import {useAppSelector} from '../../store/store';

export function useIsPreviewPlaying(releaseId: number | null): boolean {
  return useAppSelector(state => {
    const preview = selectActivePreview(state);
    return preview?.releaseId === releaseId && preview.phase === 'playing';
  });
}
