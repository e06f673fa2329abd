import {parseISO} from 'date-fns/parseISO';
import {useIntl} from 'react-intl';
import {Switch} from 'react-native-ui-lib';
import {SettingsRow} from '../../components/SettingsRow';
import {useToast} from '../../components/useToast';
import {useTheme} from '../../helpers/theme';
import {useNavigator} from '../../services/navigator';
import {useRuntime} from '../../store/runtime';
import {selectSettings} from '../../store/settings';
import {useAppSelector} from '../../store/store';
import {setUsageCounts} from '../../sync/usage';
import {messages} from './messages';
import {SettingsSection} from './SettingsSection';

function UsageCountsRow() {
  const {formatMessage} = useIntl();
  const theme = useTheme();
  const runtime = useRuntime();
  const {runAction} = useToast();
  const {usageCounts} = useAppSelector(selectSettings);
  const title = formatMessage(messages.usageCounts);
  return (
    <SettingsRow
      icon="bar-chart"
      title={title}
      description={formatMessage(messages.usageCountsHint)}
      trailing={
        <Switch
          aria-label={title}
          aria-checked={usageCounts}
          value={usageCounts}
          width={48}
          height={28}
          thumbSize={24}
          onColor={theme.accent}
          offColor={theme.textMuted}
          // `thumbColor` is read once, and would miss a change of theme.
          thumbStyle={{backgroundColor: theme.surface}}
          onValueChange={isOn => runAction(() => setUsageCounts(runtime, isOn))}
        />
      }
    />
  );
}

function CatalogRow() {
  const {formatDate, formatMessage, formatNumber} = useIntl();
  const {dumpDate, builtAt, releaseCount, byteCount} =
    useRuntime().catalog.info;
  const date = dumpDate === null ? builtAt : parseISO(dumpDate);
  return (
    <SettingsRow
      icon="database"
      title={formatMessage(messages.catalog, {
        date: formatDate(date, {month: 'long', year: 'numeric'}),
      })}
      description={formatMessage(messages.catalogSize, {
        releaseCount,
        megabytes: formatNumber(byteCount / 1e6, {maximumFractionDigits: 1}),
      })}
    />
  );
}

export function AboutSection() {
  const {formatMessage} = useIntl();
  const navigator = useNavigator();
  return (
    <SettingsSection title={formatMessage(messages.about)}>
      <UsageCountsRow />
      <SettingsRow
        icon="safety"
        title={formatMessage(messages.privacy)}
        onPress={() => navigator.open('Privacy', {})}
      />
      <SettingsRow
        icon="file-text"
        title={formatMessage(messages.notices)}
        onPress={() => navigator.open('Notices', {})}
      />
      <CatalogRow />
    </SettingsSection>
  );
}
