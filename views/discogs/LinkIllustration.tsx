import {View} from 'react-native';
import {Disc} from '../../components/cover/Disc';
import {SleeveFan} from '../../components/cover/SleeveFan';
import {Icon} from '../../components/Icon';
import {createStylesHook, radii} from '../../helpers/theme';

const SLEEVE_SIZE = 84;
const SLEEVES = [
  {albumKey: 'master:5', translateX: -18, rotate: '-14deg'},
  {albumKey: 'master:2', translateX: 0, rotate: '-3deg'},
  {albumKey: 'master:3', translateX: 18, rotate: '9deg'},
];

/** A fan of sleeves that is linked to a disc. */
export function LinkIllustration() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.stage}>
      <SleeveFan
        sleeves={SLEEVES}
        sleeveSize={SLEEVE_SIZE}
        style={styles.fan}
      />
      <Icon name="swap" size={26} color="accent" />
      <View style={styles.platter}>
        <Disc size={92} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(theme => ({
  stage: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    marginBottom: 16,
  },
  fan: {
    width: 136,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
  },
  platter: {
    padding: 6,
    borderRadius: radii.round,
    backgroundColor: theme.border,
  },
}));
