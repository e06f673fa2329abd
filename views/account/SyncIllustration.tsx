import {View} from 'react-native';
import {BlankSleeve} from '../../components/cover/BlankSleeve';
import {Icon} from '../../components/Icon';
import {createStylesHook, radii} from '../../helpers/theme';

const ALBUM_KEYS = [1, 2, 3, 4, 5, 6].map(id => `master:${id}`);
const SLEEVE_SIZE = 34;

function PhoneWithShelf({rotation}: {rotation: string}) {
  const styles = useStyles();
  return (
    <View style={[styles.phone, {transform: [{rotate: rotation}]}]}>
      <View style={styles.speaker} />
      <View style={styles.grid}>
        {ALBUM_KEYS.map(albumKey => (
          <BlankSleeve
            key={albumKey}
            albumKey={albumKey}
            size={SLEEVE_SIZE}
            style={styles.sleeve}
          />
        ))}
      </View>
    </View>
  );
}

/** Two phones that show the same shelf. */
export function SyncIllustration() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.stage}>
      <PhoneWithShelf rotation="-7deg" />
      <View style={styles.badge}>
        <Icon name="sync" size={22} color="onAccent" />
      </View>
      <PhoneWithShelf rotation="7deg" />
    </View>
  );
}

const useStyles = createStylesHook(theme => ({
  stage: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 12,
  },
  phone: {
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 8,
    paddingTop: 8,
    paddingBottom: 22,
    borderWidth: 3,
    borderColor: theme.border,
    borderRadius: 20,
    backgroundColor: theme.surface,
  },
  speaker: {
    width: 26,
    height: 6,
    borderRadius: radii.round,
    backgroundColor: theme.border,
  },
  grid: {
    width: SLEEVE_SIZE * 2 + 5,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 4,
  },
  sleeve: {borderRadius: 3},
  badge: {
    zIndex: 1,
    width: 52,
    height: 52,
    marginHorizontal: -10,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderColor: theme.background,
    borderRadius: radii.round,
    backgroundColor: theme.accent,
  },
}));
