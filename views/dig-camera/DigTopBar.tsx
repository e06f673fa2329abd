import {useCallback, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import type {Queries} from '../../database/database';
import {getDig, getDigSummary} from '../../database/digs';
import {digItems, digs} from '../../database/schema/digs';
import {useLiveQuery} from '../../database/useLiveQuery';
import {createStylesHook, GUTTER, radii} from '../../helpers/theme';
import {messages} from './messages';

interface DigTopBarProps {
  digId: string;
  onEnd: () => void;
  trailing: ReactNode;
}

export function DigTopBar({digId, onEnd, trailing}: DigTopBarProps) {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  const loadProgress = useCallback(
    async (queries: Queries) => ({
      dig: await getDig(queries, digId),
      summary: await getDigSummary(queries, digId),
    }),
    [digId],
  );
  const {data} = useLiveQuery(loadProgress, [digs, digItems]);
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <Touchable onPress={onEnd} style={styles.endButton}>
          <AppText variant="bodyStrong" maxFontSizeMultiplier={1.2}>
            {formatMessage(messages.endDig)}
          </AppText>
        </Touchable>
      </View>
      {data && (
        <View accessible style={styles.progress}>
          <AppText
            variant="bodyStrong"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}>
            {data.dig?.place ?? formatMessage(messages.unnamedDig)}
          </AppText>
          <AppText variant="caption" align="center" maxFontSizeMultiplier={1.2}>
            {formatMessage(messages.counts, data.summary)}
          </AppText>
        </View>
      )}
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const useStyles = createStylesHook(theme => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
  },
  side: {flexGrow: 1, flexBasis: 'auto', flexDirection: 'row'},
  trailing: {justifyContent: 'flex-end', minWidth: 44},
  progress: {flexShrink: 1},
  endButton: {
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
    borderRadius: radii.round,
    backgroundColor: theme.scrim,
  },
}));
