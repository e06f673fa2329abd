import {useNavigator} from '../../services/navigator';
import {createStylesHook, GUTTER, radii} from '../../helpers/theme';
import type {DiscogsConnection} from '../../store/discogs';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';
import {useActiveConnection} from './useActiveConnection';
import {useWantlistSummary} from './useWantlistSummary';

function ConnectedBanner({connection}: {connection: DiscogsConnection}) {
  const styles = useStyles();
  const navigator = useNavigator();
  const {icon, color, text} = useWantlistSummary(connection);
  return (
    <Touchable
      onPress={() => navigator.open('Discogs', {})}
      style={styles.banner}>
      <Icon name={icon} size={18} color={color} />
      <AppText
        variant="caption"
        color="textMuted"
        aria-live="polite"
        style={styles.text}>
        {text}
      </AppText>
      <Icon name="right" size={12} color="textMuted" />
    </Touchable>
  );
}

/** Renders nothing unless Discogs is connected. */
export function WantlistSyncBanner() {
  const connection = useActiveConnection();
  return connection && <ConnectedBanner connection={connection} />;
}

const useStyles = createStylesHook(theme => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: GUTTER,
    marginBottom: 8,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.input,
    backgroundColor: theme.surface,
  },
  text: {flex: 1},
}));
