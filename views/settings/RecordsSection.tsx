import {useState} from 'react';
import {useIntl} from 'react-intl';
import {SettingsRow} from '../../components/SettingsRow';
import {useToast} from '../../components/useToast';
import {shareRecordsCsv} from '../../csv/exportRecords';
import type {RecordStatus} from '../../database/schema/records';
import {useNavigator} from '../../services/navigator';
import {useRuntime} from '../../store/runtime';
import {messages} from './messages';
import {SettingsSection} from './SettingsSection';

function ExportRow({status}: {status: RecordStatus}) {
  const {formatMessage} = useIntl();
  const runtime = useRuntime();
  const {runAction, showToast} = useToast();
  const [isExporting, setIsExporting] = useState(false);

  async function exportRecords() {
    setIsExporting(true);
    await runAction(async () => {
      if ((await shareRecordsCsv(runtime, status)) === 0) {
        showToast(formatMessage(messages.nothingToExport));
      }
    });
    setIsExporting(false);
  }

  return (
    <SettingsRow
      icon="export"
      title={formatMessage(messages.export, {status})}
      isDisabled={isExporting}
      onPress={exportRecords}
    />
  );
}

export function RecordsSection() {
  const {formatMessage} = useIntl();
  const navigator = useNavigator();
  return (
    <SettingsSection title={formatMessage(messages.records)}>
      <SettingsRow
        icon="import"
        title={formatMessage(messages.import)}
        description={formatMessage(messages.importHint)}
        onPress={() => navigator.open('Import', {})}
      />
      <ExportRow status="owned" />
      <ExportRow status="wanted" />
    </SettingsSection>
  );
}
