import {View, type ViewProps} from 'react-native';
import {createStylesHook, GUTTER, radii} from '../helpers/theme';

export function Card({style, ...viewProps}: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createStylesHook(theme => ({
  card: {
    gap: 12,
    padding: GUTTER,
    borderRadius: radii.card,
    backgroundColor: theme.surface,
  },
}));
