import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {useDialogs} from '../../components/dialogs/dialogs';
import {Icon} from '../../components/Icon';
import {Notice} from '../../components/Notice';
import {StatRow} from '../../components/StatRow';
import {Touchable} from '../../components/Touchable';
import type {ImportPreview} from '../../csv/previewImport';
import {records, type RecordStatus} from '../../database/schema/records';
import {messages} from './messages';

interface DestinationPickerProps {
  status: RecordStatus;
  onChange: (status: RecordStatus) => void;
}

function DestinationPicker({status, onChange}: DestinationPickerProps) {
  const {formatMessage} = useIntl();
  const {chooseOption} = useDialogs();

  async function chooseStatus() {
    const chosenStatus = await chooseOption({
      title: formatMessage(messages.destination),
      choices: records.status.enumValues.map(value => ({
        value,
        label: formatMessage(messages[value]),
        isSelected: value === status,
      })),
    });
    if (chosenStatus !== null && chosenStatus !== status) {
      onChange(chosenStatus);
    }
  }

  return (
    <Card style={styles.destinationCard}>
      <Touchable onPress={chooseStatus} style={styles.destination}>
        <AppText color="textMuted" style={styles.fill}>
          {formatMessage(messages.destination)}
        </AppText>
        <AppText variant="bodyStrong">
          {formatMessage(messages[status])}
        </AppText>
        <Icon name="down" size={13} color="textMuted" />
      </Touchable>
    </Card>
  );
}

interface PreviewSummaryProps {
  preview: ImportPreview;
  onChangeStatus: (status: RecordStatus) => void;
}

export function PreviewSummary({preview, onChangeStatus}: PreviewSummaryProps) {
  const {formatMessage} = useIntl();
  const {status, linkedCount, ignoredHeaders} = preview;
  const totals = [
    {count: preview.additions.length, name: messages.newCount, color: 'new'},
    {
      count: preview.existingCount,
      name: messages.existingCount,
      color: 'owned',
    },
    {
      count: preview.skippedRows.length,
      name: messages.skippedCount,
      color: 'text',
    },
  ] as const;
  return (
    <View style={styles.summary}>
      <Card>
        <StatRow
          stats={totals.map(({count, name, color}) => ({
            count,
            label: formatMessage(name),
            color: count === 0 ? 'textMuted' : color,
          }))}
        />
      </Card>
      {status !== null && (
        <DestinationPicker status={status} onChange={onChangeStatus} />
      )}
      {preview.additions.length + linkedCount === 0 && (
        <Notice
          icon="info-circle"
          message={formatMessage(messages.nothingNew)}
        />
      )}
      {linkedCount > 0 && (
        <Notice
          icon="link"
          message={formatMessage(messages.linkedNote, {count: linkedCount})}
        />
      )}
      {ignoredHeaders.length > 0 && (
        <Notice
          icon="info-circle"
          message={formatMessage(messages.ignoredColumns, {
            headers: ignoredHeaders.join(', '),
          })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: 8, paddingTop: 4},
  destinationCard: {paddingVertical: 4},
  destination: {flexDirection: 'row', alignItems: 'center', gap: 8},
  fill: {flex: 1},
});
