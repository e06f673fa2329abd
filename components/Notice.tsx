import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createStylesHook, radii} from '../helpers/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface NoticeProps {
  icon: IconName;
  message: string;
  isError?: boolean;
  trailing?: ReactNode;
}

/** An inline status or error line. */
export function Notice({icon, message, isError, trailing}: NoticeProps) {
  const styles = useStyles();
  const color = isError ? 'danger' : 'textMuted';
  return (
    <View role={isError ? 'alert' : undefined} style={styles.notice}>
      <Icon name={icon} size={18} color={color} />
      <AppText variant="caption" color={color} style={styles.message}>
        {message}
      </AppText>
      {trailing}
    </View>
  );
}

const useStyles = createStylesHook(theme => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.input,
    backgroundColor: theme.surfaceRaised,
  },
  message: {flex: 1, paddingVertical: 10},
}));
