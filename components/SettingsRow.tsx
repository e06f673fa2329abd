import {Children, Fragment, type ReactNode} from 'react';
import {View} from 'react-native';
import {createStylesHook, GUTTER, radii} from '../helpers/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface SettingsRowProps {
  icon: IconName;
  title: string;
  description?: string;
  /** Replaces the chevron that a pressable row shows. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function SettingsRow({
  icon,
  title,
  description,
  trailing,
  isDestructive,
  isDisabled,
  onPress,
}: SettingsRowProps) {
  const styles = useStyles();
  const content = (
    <>
      <Icon name={icon} color={isDestructive ? 'danger' : 'textMuted'} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
      {trailing ??
        (onPress && <Icon name="right" size={14} color="textMuted" />)}
    </>
  );
  return onPress ? (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

/** A card of rows with dividers between them. */
export function SettingsGroup({children}: {children: ReactNode}) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(theme => ({
  group: {borderRadius: radii.card, backgroundColor: theme.surface},
  divider: {height: 1, marginLeft: 52, backgroundColor: theme.border},
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  texts: {flex: 1},
}));
