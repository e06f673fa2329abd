import {useRecyclingState} from '@shopify/flash-list';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import type licences from '../../assets/licences.json';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {createStylesHook} from '../../helpers/theme';
import {messages} from './messages';

export function LicenceRow({licence}: {licence: (typeof licences)[number]}) {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  const {name, type, text} = licence;
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [name]);
  return (
    <View style={styles.row}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}>
        <View style={styles.names}>
          <AppText>{name}</AppText>
          <AppText variant="mono" color="textMuted">
            {type}
          </AppText>
        </View>
        <Icon name={isExpanded ? 'up' : 'down'} size={14} color="textMuted" />
      </Touchable>
      {isExpanded && (
        <AppText variant="caption" color="textMuted" style={styles.text}>
          {text ?? formatMessage(messages.licenceWithoutText, {type})}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(theme => ({
  row: {borderBottomWidth: 1, borderBottomColor: theme.border},
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 8,
  },
  names: {flex: 1},
  text: {marginBottom: 12},
}));
