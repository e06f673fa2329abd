import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import {createStylesHook, fonts, ThemeContext} from '../../../helpers/theme';
import {intl} from '../../../i18n/intl';
import {TABS} from '../../../navigation/tabs';
import {useAppTheme} from '../../../navigation/useAppTheme';
import {TAB_NAMES, type TabName} from '../../../services/routes';

interface PreviewTabBarProps {
  selectedTab: TabName;
  onSelect: (name: TabName) => void;
}

function Tabs({selectedTab, onSelect}: PreviewTabBarProps) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.bar}>
      {TAB_NAMES.map(name => {
        const color = name === selectedTab ? 'accent' : 'textMuted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={name === selectedTab}
            onPress={() => onSelect(name)}
            style={styles.tab}>
            <Icon name={TABS[name].icon} size={24} color={color} />
            <AppText
              allowFontScaling={false}
              color={color}
              style={styles.label}>
              {intl.formatMessage(TABS[name].title)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

export function PreviewTabBar(props: PreviewTabBarProps) {
  return (
    <ThemeContext value={useAppTheme()}>
      <Tabs {...props} />
    </ThemeContext>
  );
}

const useStyles = createStylesHook(theme => ({
  bar: {
    flexDirection: 'row',
    paddingBottom: 30,
    borderTopWidth: 1,
    borderTopColor: theme.border,
    backgroundColor: theme.surface,
  },
  tab: {flex: 1, alignItems: 'center', gap: 3, paddingTop: 9},
  label: {fontFamily: fonts.medium, fontSize: 11, lineHeight: 16},
}));
