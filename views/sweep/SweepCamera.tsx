import {useCallback, useState} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CameraStage} from '../../components/camera/CameraStage';
import {TorchButton} from '../../components/camera/TorchButton';
import {useDialogs} from '../../components/dialogs/dialogs';
import {IconButton} from '../../components/IconButton';
import {useBackHandler} from '../../components/useBackHandler';
import {useToast} from '../../components/useToast';
import {createStylesHook, GUTTER, MIN_TOUCH_SIZE} from '../../helpers/theme';
import {commonMessages} from '../../i18n/commonMessages';
import type {Frame} from '../../recognition/frame';
import {useNavigator} from '../../services/navigator';
import {messages} from './messages';
import {SpineBoxes} from './SpineBoxes';
import {SweepControls} from './SweepControls';
import {SweepCounter} from './SweepCounter';
import {SweepFailureState} from './SweepFailureState';
import {useSpeedWarning, useSweepSession} from './useSweepSession';

export function SweepCamera() {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  const navigator = useNavigator();
  const {chooseOption} = useDialogs();
  const {runAction} = useToast();
  const top = useSafeAreaInsets().top + 8;
  const {session, progress} = useSweepSession();
  const isTooFast = useSpeedWarning(progress.isTooFast);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isStopping, setIsStopping] = useState(false);
  const {counts, failure} = progress;
  const captureCount = counts.pending + counts.matched + counts.unsure;

  const handleFrame = useCallback(
    (frame: Frame) => session.processFrame(frame, Date.now()),
    [session],
  );

  const openReview = async () => {
    setIsStopping(true);
    await session.stop();
    navigator.replace('Review', {sweepId: session.sweepId});
  };

  const discardAndClose = async () => {
    setIsStopping(true);
    await runAction(() => session.discard());
    await navigator.close();
  };

  const handleLeave = async () => {
    if (isStopping) {
      return;
    }
    const leaveAction =
      captureCount === 0
        ? discardAndClose
        : await chooseOption({
            title: formatMessage(messages.leaveTitle),
            body: formatMessage(messages.leaveBody, {count: captureCount}),
            choices: [
              {
                value: openReview,
                icon: 'unordered-list',
                label: formatMessage(messages.review, {count: captureCount}),
              },
              {
                value: discardAndClose,
                icon: 'delete',
                label: formatMessage(messages.discard),
                isDestructive: true,
              },
            ],
          });
    await leaveAction?.();
  };
  useBackHandler(handleLeave);

  return (
    <View style={styles.screen}>
      {failure ? (
        <SweepFailureState
          failure={failure}
          captureCount={captureCount}
          onReview={openReview}
          onRetry={() => session.clearFailure()}
        />
      ) : (
        <CameraStage
          profile="spine"
          isTorchOn={isTorchOn}
          onFrame={handleFrame}
          renderOverlay={viewSize => (
            <>
              <SpineBoxes progress={progress} viewSize={viewSize} />
              <View style={[styles.topBar, {top}]}>
                <SweepCounter counts={counts} />
                <View style={styles.torch}>
                  <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />
                </View>
              </View>
              <SweepControls
                hasCaptures={captureCount > 0}
                isTooFast={isTooFast}
                isStopping={isStopping}
                onStop={openReview}
              />
            </>
          )}
        />
      )}
      <View style={[styles.closeButton, {top}]}>
        <IconButton
          variant="overlay"
          icon="close"
          label={formatMessage(commonMessages.close)}
          onPress={handleLeave}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(theme => ({
  screen: {flex: 1, overflow: 'hidden', backgroundColor: theme.background},
  topBar: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: MIN_TOUCH_SIZE + 4,
  },
  closeButton: {position: 'absolute', left: GUTTER},
  torch: {position: 'absolute', right: 0},
}));
