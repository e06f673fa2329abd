import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useDialogs} from '../../components/dialogs/dialogs';
import {SettingsRow} from '../../components/SettingsRow';
import {playOutcomeHaptics} from '../../dig/haptics';
import {radii, useTheme} from '../../helpers/theme';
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
const PULSE_WIDTHS = {owned: [36], wanted: [10, 10]};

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

function BuzzRow({outcome}: {outcome: keyof typeof PULSE_WIDTHS}) {
  const {formatMessage} = useIntl();
  const {haptics} = useServices();
  const backgroundColor = useTheme()[outcome];
  return (
    <SettingsRow
      icon="shake"
      title={formatMessage(messages[`${outcome}Buzz`])}
      description={formatMessage(messages[`${outcome}BuzzHint`])}
      trailing={
        <View style={styles.pulses}>
          {PULSE_WIDTHS[outcome].map((width, index) => (
            <View
              key={index}
              style={[styles.pulse, {width, backgroundColor}]}
            />
          ))}
        </View>
      }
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

const styles = StyleSheet.create({
  pulses: {flexDirection: 'row', gap: 6},
  pulse: {height: 10, borderRadius: radii.round},
});
