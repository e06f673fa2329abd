import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {joinDetails} from '../../helpers/format';
import {createStylesHook} from '../../helpers/theme';
import type {CatalogRelease} from '../../recognition/release';
import {messages} from './messages';

export function PressingRow({
  pressing,
  onPress,
}: {
  pressing: CatalogRelease;
  onPress: () => void;
}) {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  const {year, country, format, label, catalogNo} = pressing;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="bodyStrong">
          {joinDetails(year ?? formatMessage(messages.yearUnknown), country)}
        </AppText>
        {format !== null && (
          <AppText variant="caption" color="textMuted">
            {format}
          </AppText>
        )}
        <AppText variant="mono" color="textMuted">
          {joinDetails(label, catalogNo)}
        </AppText>
      </View>
      <Icon name="right" size={14} color="textMuted" />
    </Touchable>
  );
}

const useStyles = createStylesHook(theme => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    borderBottomWidth: 1,
    borderBottomColor: theme.border,
  },
  texts: {flex: 1, gap: 2},
}));
