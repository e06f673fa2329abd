import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {GUTTER} from '../helpers/theme';
import {commonMessages} from '../i18n/commonMessages';
import {useNavigator} from '../services/navigator';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

interface HeaderProps {
  /** `tab` adds the Settings button; `back` and `close` add that button. */
  kind: 'tab' | 'back' | 'close';
  title?: string;
  subtitle?: string;
  /** Buttons at the trailing edge. */
  actions?: ReactNode;
  /** Replaces closing the screen, for example to confirm first. */
  onLeave?: () => void;
}

export function Header({kind, title, subtitle, actions, onLeave}: HeaderProps) {
  const {formatMessage} = useIntl();
  const navigator = useNavigator();
  const titles = title !== undefined && (
    <View style={styles.titles}>
      <AppText variant="title" role="heading" numberOfLines={2}>
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText color="textMuted">{subtitle}</AppText>
      )}
    </View>
  );

  if (kind === 'tab') {
    return (
      <View style={[styles.header, styles.bar, styles.tabBar]}>
        {titles}
        <View style={styles.actions}>
          {actions}
          <IconButton
            icon="setting"
            label={formatMessage(commonMessages.settings)}
            onPress={() => navigator.open('Settings', {})}
          />
        </View>
      </View>
    );
  }
  return (
    <View style={styles.header}>
      <View style={styles.bar}>
        <IconButton
          icon={kind === 'back' ? 'left' : 'close'}
          label={formatMessage(commonMessages[kind])}
          onPress={onLeave ?? (() => navigator.close())}
        />
        <View style={styles.actions}>{actions}</View>
      </View>
      {titles}
    </View>
  );
}

// An icon sits 11 points inside its target, so this aligns it with the gutter.
const ICON_INSET = 11;

const styles = StyleSheet.create({
  header: {paddingHorizontal: GUTTER - ICON_INSET, paddingBottom: 8},
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  tabBar: {paddingTop: 8},
  titles: {flexShrink: 1, paddingHorizontal: ICON_INSET},
  actions: {flexDirection: 'row', alignItems: 'center'},
});
