import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import {useIntl, type MessageDescriptor} from 'react-intl';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Header} from '../../components/Header';
import {Notice} from '../../components/Notice';
import {ReleaseRow} from '../../components/ReleaseRow';
import {Screen} from '../../components/Screen';
import {SectionTitle} from '../../components/SectionTitle';
import type {RowIssue} from '../../csv/parseRow';
import type {ImportPreview} from '../../csv/previewImport';
import type {RecordDraft} from '../../database/records';
import type {RecordStatus} from '../../database/schema/records';
import {joinDetails} from '../../helpers/format';
import {createStylesHook, GUTTER} from '../../helpers/theme';
import {issueMessages, messages} from './messages';
import {PreviewSummary} from './PreviewSummary';
import type {PreviewState} from './useImport';

type PreviewItem =
  | {kind: 'heading'; message: MessageDescriptor}
  | {kind: 'issue'; issue: RowIssue}
  | {kind: 'record'; draft: RecordDraft};

function createSection(
  message: MessageDescriptor,
  items: PreviewItem[],
): PreviewItem[] {
  return items.length === 0 ? [] : [{kind: 'heading', message}, ...items];
}

function getPreviewItems({
  skippedRows,
  warnings,
  additions,
}: ImportPreview): PreviewItem[] {
  return [
    ...createSection(
      messages.skippedSection,
      skippedRows.map(issue => ({kind: 'issue', issue})),
    ),
    ...createSection(
      messages.warningSection,
      warnings.map(issue => ({kind: 'issue', issue})),
    ),
    ...createSection(
      messages.newSection,
      additions.map(draft => ({kind: 'record', draft})),
    ),
  ];
}

function PreviewRow({item}: {item: PreviewItem}) {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  if (item.kind === 'heading') {
    return (
      <View style={styles.heading}>
        <SectionTitle>{formatMessage(item.message)}</SectionTitle>
      </View>
    );
  }
  if (item.kind === 'record') {
    // Without its release id, a cover requests no art for an unsaved row.
    return <ReleaseRow release={{...item.draft, releaseId: null}} />;
  }
  const {reason, rowNumber, artist, title, header, value} = item.issue;
  return (
    <View accessible style={styles.issue}>
      <View style={styles.issueHeading}>
        <AppText
          variant="bodyStrong"
          numberOfLines={2}
          style={styles.issueName}>
          {joinDetails(title, artist)}
        </AppText>
        <AppText variant="mono" color="textMuted">
          {formatMessage(messages.row, {rowNumber})}
        </AppText>
      </View>
      <AppText variant="caption" color="textMuted" numberOfLines={4}>
        {formatMessage(issueMessages[reason], {header, value})}
      </AppText>
    </View>
  );
}

interface PreviewStepProps {
  state: PreviewState;
  onChangeStatus: (status: RecordStatus) => void;
  onChooseFile: () => void;
  onConfirm: () => void;
}

export function PreviewStep({
  state,
  onChangeStatus,
  onChooseFile,
  onConfirm,
}: PreviewStepProps) {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  const {preview, source, hasSaveFailed} = state;
  const items = useMemo(() => getPreviewItems(preview), [preview]);
  const addedCount = preview.additions.length;
  const confirmLabel = formatMessage(
    addedCount > 0 ? messages.confirm : messages.updateExisting,
    {count: addedCount || preview.linkedCount},
  );
  return (
    <Screen
      header={
        <Header
          kind="close"
          title={formatMessage(messages.title)}
          subtitle={source.file.name}
        />
      }
      footer={
        <>
          {hasSaveFailed && (
            <Notice
              isError
              icon="warning"
              message={formatMessage(messages.saveFailed)}
            />
          )}
          {addedCount + preview.linkedCount > 0 ? (
            <Button label={confirmLabel} onPress={onConfirm} />
          ) : (
            <Button
              label={formatMessage(messages.chooseAnother)}
              onPress={onChooseFile}
            />
          )}
        </>
      }>
      <FlashList
        data={items}
        getItemType={item => item.kind}
        renderItem={({item}) => <PreviewRow item={item} />}
        ListHeaderComponent={
          <PreviewSummary preview={preview} onChangeStatus={onChangeStatus} />
        }
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const useStyles = createStylesHook(theme => ({
  list: {paddingHorizontal: GUTTER, paddingBottom: GUTTER},
  heading: {paddingTop: 12, paddingBottom: 4},
  issue: {
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: theme.border,
  },
  issueHeading: {flexDirection: 'row', alignItems: 'baseline', gap: 12},
  issueName: {flex: 1},
}));
