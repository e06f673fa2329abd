import {useEffect, useId, useRef, useState} from 'react';
import {useIntl} from 'react-intl';
import {useIsAppActive} from '../../helpers/useIsAppActive';
import type {Playback, PlaybackEvent} from '../../services/audio';
import {useScreenState} from '../../services/navigator';
import {selectIsOnline} from '../../store/connectivity';
import {
  selectActivePreview,
  setPreviewPhase,
  startPreview,
  stopPreview,
} from '../../store/player';
import {useRuntime} from '../../store/runtime';
import {useAppDispatch, useAppSelector} from '../../store/store';
import {useToast} from '../useToast';
import {messages} from './messages';
import {getMediaQuery} from './useRecordMedia';

/**
 * Plays the release's preview. The store names one owner at a time, and a hook
 * that loses ownership releases its stream.
 */
export function usePreviewPlayback(releaseId: number | null) {
  const {api, queryClient, services} = useRuntime();
  const dispatch = useAppDispatch();
  const {formatMessage} = useIntl();
  const {showToast} = useToast();
  const ownerId = useId();
  const playbackRef = useRef<Playback | null>(null);
  const [progress, setProgress] = useState(0);
  const phase = useAppSelector(state => {
    const preview = selectActivePreview(state);
    return preview?.ownerId === ownerId && preview.releaseId === releaseId
      ? preview.phase
      : ('idle' as const);
  });
  const isOwner = phase !== 'idle';

  const {isFocused} = useScreenState();
  const isAppActive = useIsAppActive();
  const isOnline = useAppSelector(selectIsOnline);
  useEffect(
    // Runs on unmount and whenever one of the dependencies changes.
    () => () => {
      dispatch(stopPreview(ownerId));
    },
    [dispatch, ownerId, releaseId, isFocused, isAppActive, isOnline],
  );

  useEffect(() => {
    if (!isOwner) {
      return undefined;
    }
    let isReleased = false;

    function handleEvent(event: PlaybackEvent): void {
      if (isReleased) {
        return;
      }
      if (event.type === 'progress') {
        setProgress(event.positionSeconds / event.durationSeconds || 0);
        dispatch(setPreviewPhase({ownerId, phase: 'playing'}));
      } else if (event.type === 'paused') {
        dispatch(setPreviewPhase({ownerId, phase: 'paused'}));
      } else {
        dispatch(stopPreview(ownerId));
        if (event.type === 'failed') {
          showToast(formatMessage(messages.previewFailed));
        }
      }
    }

    queryClient
      .fetchQuery(getMediaQuery(api, releaseId))
      .then(({preview, previewStatus}) => {
        if (preview === null) {
          handleEvent({
            type: previewStatus === 'notFound' ? 'ended' : 'failed',
          });
        } else if (!isReleased) {
          playbackRef.current = services.audioPlayer.play(
            preview.previewUrl,
            handleEvent,
          );
        }
      })
      .catch(() => handleEvent({type: 'failed'}));

    return () => {
      isReleased = true;
      playbackRef.current?.stop();
      playbackRef.current = null;
      setProgress(0);
    };
  }, [
    api,
    dispatch,
    formatMessage,
    isOwner,
    ownerId,
    queryClient,
    releaseId,
    services,
    showToast,
  ]);

  function togglePlayback(): void {
    if (phase === 'playing') {
      playbackRef.current?.pause();
      dispatch(setPreviewPhase({ownerId, phase: 'paused'}));
    } else if (phase === 'paused') {
      playbackRef.current?.resume();
      dispatch(setPreviewPhase({ownerId, phase: 'playing'}));
    } else if (phase === 'loading') {
      dispatch(stopPreview(ownerId));
    } else if (releaseId !== null) {
      dispatch(startPreview({ownerId, releaseId}));
    }
  }

  return {phase, progress, togglePlayback} as const;
}
