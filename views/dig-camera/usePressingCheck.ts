import {useIntl} from 'react-intl';
import {useDialogs} from '../../components/dialogs/dialogs';
import {usePremiumGate} from '../../components/usePremiumGate';
import {useToast} from '../../components/useToast';
import type {ResultCard} from '../../dig/types';
import type {CatalogRelease} from '../../recognition/release';
import {useNavigator} from '../../services/navigator';
import {useRuntime} from '../../store/runtime';
import {messages} from './messages';
import {useDigController} from './useDigController';

export function usePressingCheck(card: ResultCard) {
  const {formatMessage} = useIntl();
  const {catalog} = useRuntime();
  const controller = useDigController();
  const navigator = useNavigator();
  const {chooseOption} = useDialogs();
  const {runAction, showToast} = useToast();
  const runIfPremium = usePremiumGate();
  const {pressings, release} = card.candidate;

  const pickPressing = (pressing: CatalogRelease) =>
    runAction(() => controller.pickPressing(card, pressing));

  const openPicker = (releases: CatalogRelease[]) =>
    navigator.open('PressingPicker', {releases, onSelect: pickPressing});

  function startScan(mode: 'barcode' | 'label') {
    controller.setMode(mode, card);
    showToast(formatMessage(messages[`${mode}Hint`]));
  }

  async function checkPressing() {
    if (pressings.length > 1) {
      openPicker(pressings);
      return;
    }
    const releases =
      release.releaseId === null
        ? []
        : await catalog.getAlbumReleases(release.releaseId);
    const choices = [
      {name: 'byBarcode', icon: 'barcode', value: () => startScan('barcode')},
      {
        name: 'byLabel',
        icon: 'aim',
        value: () => runIfPremium('labelPressing', () => startScan('label')),
      },
      {
        name: 'byList',
        icon: 'unordered-list',
        value: () => runIfPremium('labelPressing', () => openPicker(releases)),
      },
    ] as const;
    const choice = chooseOption({
      title: formatMessage(messages.pressingTitle),
      choices: choices
        .filter(({name}) => name !== 'byList' || releases.length > 0)
        .map(({name, icon, value}) => ({
          icon,
          value,
          label: formatMessage(messages[name]),
          description: formatMessage(messages[`${name}Description`]),
        })),
    });
    const startCheck = await controller.store.holdCardDuring(card, choice);
    startCheck?.();
  }

  return {pickPressing, checkPressing: () => runAction(checkPressing)};
}
