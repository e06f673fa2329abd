import {useEffect, useState, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {Size} from '../../recognition/frame';
import {useIsAppActive} from '../../helpers/useIsAppActive';
import {commonMessages} from '../../i18n/commonMessages';
import type {CameraViewProps} from '../../services/camera';
import {useScreenState} from '../../services/navigator';
import {useServices} from '../../services/services';
import {Button} from '../Button';
import {EmptyState} from '../EmptyState';
import {messages} from './messages';
import {useCameraPermission} from './useCameraPermission';

interface CameraStageProps extends Omit<
  CameraViewProps,
  'isActive' | 'onError'
> {
  /** Draws over the picture, only while the camera is running. */
  renderOverlay: (viewSize: Size) => ReactNode;
  /** For controls outside the stage that are useless without a picture. */
  onRunningChange?: (isRunning: boolean) => void;
}

/**
 * Fills its parent with the live camera, or with the reason it cannot run. The
 * camera runs, and the screen stays on, only while this screen is in front.
 */
export function CameraStage({
  renderOverlay,
  onRunningChange,
  ...viewProps
}: CameraStageProps) {
  const {formatMessage} = useIntl();
  const {camera, keepAwake, links} = useServices();
  const permission = useCameraPermission();
  const isAppActive = useIsAppActive();
  const isActive = useScreenState().isFocused && isAppActive;
  const [hasFailed, setHasFailed] = useState(false);
  const [viewSize, setViewSize] = useState<Size | null>(null);
  const isRunning = permission === 'granted' && !hasFailed;

  useEffect(() => onRunningChange?.(isRunning), [isRunning, onRunningChange]);
  useEffect(
    () => (isActive ? keepAwake.acquire() : undefined),
    [isActive, keepAwake],
  );

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={event => setViewSize(event.nativeEvent.layout)}>
      {permission === 'denied' && (
        <EmptyState
          art="camera"
          title={formatMessage(messages.deniedTitle)}
          body={formatMessage(messages.deniedBody)}>
          <Button
            label={formatMessage(messages.openSettings)}
            onPress={() => links.openSystemSettings()}
          />
        </EmptyState>
      )}
      {hasFailed && (
        <EmptyState
          art="warning"
          title={formatMessage(messages.failedTitle)}
          body={formatMessage(messages.failedBody)}>
          <Button
            label={formatMessage(commonMessages.retry)}
            onPress={() => setHasFailed(false)}
          />
        </EmptyState>
      )}
      {isRunning && (
        <>
          <camera.View
            {...viewProps}
            isActive={isActive}
            onError={() => setHasFailed(true)}
          />
          <View style={[StyleSheet.absoluteFill, styles.overlay]}>
            {viewSize && renderOverlay(viewSize)}
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({overlay: {pointerEvents: 'box-none'}});
