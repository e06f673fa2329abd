import {useIntl, type MessageDescriptor} from 'react-intl';
import {useDialogs, type Choice} from '../../components/dialogs/dialogs';
import {useToast} from '../../components/useToast';
import type {SpineCandidate, SpineCapture} from '../../database/schema/sweeps';
import {useDatabase} from '../../database/useLiveQuery';
import {joinDetails} from '../../helpers/format';
import {
  getAlbumKey,
  pickReleaseFields,
  type ReleaseFields,
} from '../../recognition/release';
import {useNavigator} from '../../services/navigator';
import {
  selectCandidate,
  setAnotherCopy,
  setSkipped,
} from '../../sweep/reviewActions';
import {messages} from './messages';

const MAX_NAME_LENGTH = 200;

const UNKNOWN_FIELDS = {
  releaseId: null,
  masterId: null,
  label: null,
  catalogNo: null,
  year: null,
  format: null,
  country: null,
};

function getOtherCandidates({
  candidates,
  selection,
}: SpineCapture): SpineCandidate[] {
  const selectedKey = selection && getAlbumKey(selection.release);
  return candidates.filter(({release}) => getAlbumKey(release) !== selectedKey);
}

/** What the user can do with one capture. A failed write shows a toast. */
export function useCaptureActions(capture: SpineCapture) {
  const {formatMessage} = useIntl();
  const database = useDatabase();
  const navigator = useNavigator();
  const {chooseOption, promptForText} = useDialogs();
  const {runAction} = useToast();

  const chooseCandidate = (candidate: Omit<SpineCandidate, 'score'>) =>
    runAction(() => selectCandidate(database, capture, candidate));
  const chooseRelease = (release: ReleaseFields) =>
    chooseCandidate({
      release: pickReleaseFields(release),
      recordId: null,
      isPressingConfirmed: false,
    });
  const markSkipped = (isSkipped: boolean) =>
    runAction(() => setSkipped(database, capture, isSkipped));
  const markAnotherCopy = (isAnotherCopy: boolean) =>
    runAction(() => setAnotherCopy(database, capture, isAnotherCopy));
  const openSearch = () =>
    navigator.open('CatalogSearch', {
      initialQuery: capture.ocrText,
      onSelect: chooseRelease,
    });

  const promptForName = (label: MessageDescriptor) =>
    promptForText({
      title: formatMessage(label),
      placeholder: formatMessage(label),
      initialText: '',
      maxLength: MAX_NAME_LENGTH,
    });

  const typeRelease = async () => {
    const artist = await promptForName(messages.artist);
    const title = artist && (await promptForName(messages.albumTitle));
    if (artist && title) {
      await chooseRelease({...UNKNOWN_FIELDS, artist, title});
    }
  };

  const changeMatch = async () => {
    const choices: Choice<() => unknown>[] = [
      ...getOtherCandidates(capture).map(candidate => ({
        value: () => chooseCandidate(candidate),
        icon: 'swap' as const,
        label: candidate.release.title,
        description: joinDetails(
          candidate.release.artist,
          candidate.release.year,
        ),
      })),
      {
        value: openSearch,
        icon: 'search',
        label: formatMessage(messages.searchCatalog),
      },
      {value: typeRelease, icon: 'edit', label: formatMessage(messages.typeIn)},
      {
        value: () => markSkipped(true),
        icon: 'minus-circle',
        label: formatMessage(messages.skipSpine),
      },
    ];
    if (capture.isAnotherCopy) {
      choices.push({
        value: () => markAnotherCopy(false),
        icon: 'rollback',
        label: formatMessage(messages.markSameCopy),
      });
    }
    const action = await chooseOption({
      title: formatMessage(messages.changeTitle),
      body: formatMessage(messages.changeBody, {text: capture.ocrText}),
      choices,
    });
    action?.();
  };

  return {
    chooseCandidate,
    markSkipped,
    markAnotherCopy,
    openSearch,
    typeRelease,
    changeMatch,
  };
}
