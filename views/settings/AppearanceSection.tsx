import {useIntl} from 'react-intl';
import {BuzzPattern} from '../../components/BuzzPattern';
import {useDialogs} from '../../components/dialogs/dialogs';
import {SettingsRow} from '../../components/SettingsRow';
import {playOutcomeHaptics} from '../../dig/haptics';
import {useServices} from '../../services/services';
import {
  selectThemePreference,
  updateSettings,
  type ThemePreference,
} from '../../store/settings';
import {useAppDispatch, useAppSelector} from '../../store/store';
import {messages} from './messages';
import {SettingsSection} from './SettingsSection';

const THEME_PREFERENCES: ThemePreference[] = ['system', 'light', 'dark'];

function ThemeRow() {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const {chooseOption} = useDialogs();
  const currentPreference = useAppSelector(selectThemePreference);

  async function chooseTheme() {
    const themePreference = await chooseOption({
      title: formatMessage(messages.theme),
      choices: THEME_PREFERENCES.map(value => ({
        value,
        label: formatMessage(messages[value]),
        isSelected: value === currentPreference,
      })),
    });
    if (themePreference !== null) {
      dispatch(updateSettings({themePreference}));
    }
  }

  return (
    <SettingsRow
      icon="bulb"
      title={formatMessage(messages.theme)}
      description={formatMessage(messages[currentPreference])}
      onPress={chooseTheme}
    />
  );
}

function BuzzRow({outcome}: {outcome: 'owned' | 'wanted'}) {
  const {formatMessage} = useIntl();
  const {haptics} = useServices();
  return (
    <SettingsRow
      icon="shake"
      title={formatMessage(messages[`${outcome}Buzz`])}
      description={formatMessage(messages[`${outcome}BuzzHint`])}
      trailing={<BuzzPattern outcome={outcome} size="thick" />}
      onPress={() => playOutcomeHaptics(haptics, outcome)}
    />
  );
}

export function AppearanceSection() {
  const {formatMessage} = useIntl();
  return (
    <SettingsSection title={formatMessage(messages.appearance)}>
      <ThemeRow />
      <BuzzRow outcome="owned" />
      <BuzzRow outcome="wanted" />
    </SettingsSection>
  );
}
