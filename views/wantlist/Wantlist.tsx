import {useState} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {SleeveWithDisc} from '../../components/cover/SleeveWithDisc';
import {useDialogs} from '../../components/dialogs/dialogs';
import {EmptyState} from '../../components/EmptyState';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {WantlistSyncBanner} from '../../components/media/WantlistSyncBanner';
import {WantlistSyncIcon} from '../../components/media/WantlistSyncIcon';
import {messages as recordMessages} from '../../components/records/messages';
import {RecordBrowser} from '../../components/records/RecordBrowser';
import {RecordRow} from '../../components/records/RecordRow';
import {useRecordPages} from '../../components/records/useRecordPages';
import {Screen} from '../../components/Screen';
import {SkeletonRows} from '../../components/Skeleton';
import type {VinylRecord} from '../../database/schema/records';
import {useNavigator} from '../../services/navigator';
import {messages} from './messages';
import {useAddToWantlist} from './useAddToWantlist';

const BLANK_SLEEVE = {releaseId: null, masterId: 3, artist: '', title: ''};

function renderRecord({item}: {item: VinylRecord}) {
  return (
    <RecordRow record={item} statusIcon={<WantlistSyncIcon record={item} />} />
  );
}

export function Wantlist() {
  const {formatMessage} = useIntl();
  const navigator = useNavigator();
  const {chooseOption} = useDialogs();
  const addToWantlist = useAddToWantlist();
  const [searchQuery, setSearchQuery] = useState('');
  const pages = useRecordPages({status: 'wanted', sort: 'recent', searchQuery});

  const searchAction = {
    icon: 'search',
    label: formatMessage(messages.searchCatalog),
    onPress: () =>
      navigator.open('CatalogSearch', {
        initialQuery: searchQuery,
        onSelect: addToWantlist,
      }),
  } as const;
  const importAction = {
    icon: 'import',
    label: formatMessage(recordMessages.importCsv),
    onPress: () => navigator.open('Import', {}),
  } as const;
  const typeAction = {
    icon: 'edit',
    label: formatMessage(recordMessages.addByHand),
    onPress: () => navigator.open('EditRecord', {status: 'wanted'}),
  } as const;

  async function openAddMenu() {
    const chosenAction = await chooseOption({
      title: formatMessage(messages.add),
      choices: [searchAction, typeAction, importAction].map(action => ({
        ...action,
        value: action,
      })),
    });
    chosenAction?.onPress();
  }

  return (
    <Screen
      header={
        <Header
          kind="tab"
          title={formatMessage(messages.title)}
          actions={
            <IconButton
              icon="plus"
              label={formatMessage(messages.add)}
              onPress={openAddMenu}
            />
          }
        />
      }>
      <WantlistSyncBanner />
      <RecordBrowser
        pages={pages}
        searchQuery={searchQuery}
        onSearch={setSearchQuery}
        loadingState={<SkeletonRows />}
        emptyState={
          <EmptyState
            art={<SleeveWithDisc release={BLANK_SLEEVE} size={150} />}
            title={formatMessage(messages.emptyTitle)}
            body={formatMessage(messages.emptyBody)}>
            <Button {...searchAction} />
            <Button variant="secondary" {...importAction} />
            <Button variant="text" {...typeAction} icon={undefined} />
          </EmptyState>
        }
        noResultsAction={searchAction}
        renderItem={renderRecord}
      />
    </Screen>
  );
}
