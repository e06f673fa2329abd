import {useEffect, useState, useSyncExternalStore} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CameraStage} from '../../components/camera/CameraStage';
import {TorchButton} from '../../components/camera/TorchButton';
import {KEYBOARD_BEHAVIOR} from '../../components/Screen';
import {useToast} from '../../components/useToast';
import {DigController} from '../../dig/digController';
import type {DigMode} from '../../dig/types';
import {createStylesHook} from '../../helpers/theme';
import type {RouteProps} from '../../services/routes';
import {useRuntime} from '../../store/runtime';
import {CardSlot} from './CardSlot';
import {ChecksStrip} from './ChecksStrip';
import {DigTopBar} from './DigTopBar';
import {ModeHint} from './ModeHint';
import {ModeSwitch} from './ModeSwitch';
import {TypePanel} from './TypePanel';
import {useCardAnnouncement} from './useCardAnnouncement';
import {DigControllerContext} from './useDigController';
import {useEndDig} from './useEndDig';
import {Viewfinder} from './Viewfinder';

export function DigCamera({digId}: RouteProps['DigCamera']) {
  const styles = useStyles();
  const runtime = useRuntime();
  const insets = useSafeAreaInsets();
  const {runAction} = useToast();
  const [controller] = useState(() => new DigController(runtime, digId));
  const {store, scanner} = controller;
  const {mode, card, nextCard, checks, outline} = useSyncExternalStore(
    store.subscribe,
    store.getState,
  );
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isCameraRunning, setIsCameraRunning] = useState(false);
  const [isTypingDigits, setIsTypingDigits] = useState(false);
  const endDig = useEndDig(controller, digId);
  const latestCard = nextCard ?? card;
  const waitingChecks = checks.filter(
    check => check.sleeveId !== card?.sleeveId,
  );
  useCardAnnouncement(latestCard);

  useEffect(() => {
    void runAction(() => controller.restoreChecks());
    return () => scanner.dropPendingWork();
  }, [runAction, controller, scanner]);

  function selectMode(nextMode: DigMode, isNumeric = false) {
    setIsTypingDigits(isNumeric);
    controller.setMode(nextMode);
  }

  return (
    <DigControllerContext value={controller}>
      <KeyboardAvoidingView behavior={KEYBOARD_BEHAVIOR} style={styles.screen}>
        {mode !== 'typed' && (
          <View style={styles.camera}>
            <CameraStage
              profile={mode}
              isTorchOn={isTorchOn}
              onRunningChange={setIsCameraRunning}
              onFrame={
                mode === 'barcode'
                  ? undefined
                  : frame => runAction(() => scanner.handleFrame(frame))
              }
              onBarcodes={barcodes =>
                runAction(() => scanner.handleBarcodes(barcodes))
              }
              renderOverlay={viewSize => (
                <Viewfinder
                  mode={mode}
                  outline={outline}
                  color={
                    latestCard?.kind === 'result'
                      ? latestCard.candidate.outcome
                      : 'textMuted'
                  }
                  viewSize={viewSize}
                />
              )}
            />
          </View>
        )}
        <View
          style={[
            styles.controls,
            {paddingTop: insets.top, paddingBottom: insets.bottom},
          ]}>
          <DigTopBar
            digId={digId}
            onEnd={endDig}
            trailing={
              mode !== 'typed' &&
              isCameraRunning && (
                <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />
              )
            }
          />
          {mode === 'typed' && (
            <TypePanel isNumeric={isTypingDigits} card={card} />
          )}
          <View style={styles.dock}>
            {waitingChecks.length > 0 && (
              <ChecksStrip
                checks={waitingChecks}
                onSelect={check => controller.openCheck(check)}
              />
            )}
            {card !== null && <CardSlot card={card} nextCard={nextCard} />}
            {card === null && mode !== 'typed' && isCameraRunning && (
              <ModeHint
                mode={mode}
                onTypeDigits={() => selectMode('typed', true)}
              />
            )}
            <ModeSwitch selectedMode={mode} onSelect={selectMode} />
          </View>
        </View>
      </KeyboardAvoidingView>
    </DigControllerContext>
  );
}

const useStyles = createStylesHook(theme => ({
  screen: {flex: 1, backgroundColor: theme.background},
  // The camera's centre, where the sleeve is looked for, stays above the card.
  camera: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: '70%',
    overflow: 'hidden',
  },
  controls: {
    flex: 1,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  dock: {flexShrink: 1, gap: 10, paddingHorizontal: 12, paddingVertical: 6},
}));
