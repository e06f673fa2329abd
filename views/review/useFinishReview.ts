import {useState} from 'react';
import {useIntl} from 'react-intl';
import {useDialogs} from '../../components/dialogs/dialogs';
import {useToast} from '../../components/useToast';
import type {VinylRecord} from '../../database/schema/records';
import {commonMessages} from '../../i18n/commonMessages';
import {useNavigator} from '../../services/navigator';
import {useRuntime} from '../../store/runtime';
import {confirmSweep, discardSweep} from '../../sweep/reviewActions';
import {
  countItems,
  getFoundWantlistEntries,
  type ReviewItem,
} from '../../sweep/reviewItems';
import {recordUsageEvent} from '../../sync/usage';
import {messages} from './messages';

const MAX_LISTED_TITLE_COUNT = 3;

/** Confirms or discards the sweep, after the questions that each needs. */
export function useFinishReview(sweepId: string, items: ReviewItem[]) {
  const {formatMessage} = useIntl();
  const runtime = useRuntime();
  const navigator = useNavigator();
  const {confirmAction, chooseOption} = useDialogs();
  const {runAction, showToast} = useToast();
  const [finishingItems, setFinishingItems] = useState<ReviewItem[] | null>(
    null,
  );
  const {database, catalog, services} = runtime;
  const storage = {database, catalog, fileStore: services.fileStore};

  const finishWith = (endSweep: () => Promise<void>) =>
    runAction(async () => {
      setFinishingItems(items);
      try {
        await endSweep();
      } catch (error) {
        setFinishingItems(null);
        throw error;
      }
      navigator.selectTab('Shelf');
    });

  const askToLeaveUnsure = (count: number) =>
    confirmAction({
      title: formatMessage(messages.unsureLeftTitle, {count}),
      body: formatMessage(messages.unsureLeftBody, {count}),
      confirmLabel: formatMessage(messages.unsureLeftConfirm, {count}),
      cancelLabel: formatMessage(messages.keepReviewing),
    });

  const askToUpdateWantlist = (entries: VinylRecord[]) => {
    const names = entries
      .slice(0, MAX_LISTED_TITLE_COUNT)
      .map(entry => entry.title)
      .join(', ');
    const count = entries.length - MAX_LISTED_TITLE_COUNT;
    return chooseOption({
      title: formatMessage(messages.wantlistTitle, {count: entries.length}),
      body:
        count > 0
          ? formatMessage(messages.wantlistMore, {names, count})
          : names,
      choices: [
        {
          value: true,
          icon: 'check',
          label: formatMessage(messages.wantlistRemove),
        },
        {
          value: false,
          icon: 'heart',
          label: formatMessage(messages.wantlistKeep),
        },
      ],
    });
  };

  const confirmItems = async () => {
    const unsureCount = countItems(items, 'unsure');
    if (unsureCount > 0 && !(await askToLeaveUnsure(unsureCount))) {
      return;
    }
    const entries = getFoundWantlistEntries(items);
    const shouldUpdateWantlist =
      entries.length > 0 && (await askToUpdateWantlist(entries));
    if (shouldUpdateWantlist !== null) {
      await finishWith(async () => {
        const count = await confirmSweep(storage, sweepId, {
          shouldUpdateWantlist,
        });
        void recordUsageEvent(runtime, 'sweepFinished');
        showToast(formatMessage(messages.added, {count}));
      });
    }
  };

  const discardItems = async () => {
    const isConfirmed = await confirmAction({
      title: formatMessage(messages.discardTitle),
      body: formatMessage(messages.discardBody, {count: items.length}),
      confirmLabel: formatMessage(commonMessages.discard),
      cancelLabel: formatMessage(messages.keepReviewing),
      isDestructive: true,
    });
    if (isConfirmed) {
      await finishWith(() => discardSweep(storage, sweepId));
    }
  };

  return {
    confirmItems,
    discardItems,
    /** The items as they were before the sweep ended, until the screen closes. */
    finishingItems,
  };
}
