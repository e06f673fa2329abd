import {useIntl} from 'react-intl';
import {ScrollView, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {Touchable} from '../../components/Touchable';
import {getPressingVerdict} from '../../dig/pressing';
import type {ResultCard} from '../../dig/types';
import {joinDetails} from '../../helpers/format';
import {createStylesHook, radii} from '../../helpers/theme';
import type {Ownership} from '../../identification/types';
import {messages} from './messages';
import {usePressingCheck} from './usePressingCheck';

const MAX_INLINE_PRESSING_COUNT = 4;
const VERDICT_COLORS = {
  same: 'owned',
  different: 'wanted',
  unchecked: 'textMuted',
} as const;

/** The verdict, or an inline picker, which does not interrupt a hands-free dig. */
export function PressingStatus({
  card,
  ownership,
}: {
  card: ResultCard;
  ownership: Ownership;
}) {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  const {pickPressing, checkPressing} = usePressingCheck(card);
  const {pressings, isPressingConfirmed} = card.candidate;
  const verdict = getPressingVerdict(card.candidate, ownership);

  if (verdict !== null) {
    return (
      <View style={styles.verdict}>
        <Chip
          label={formatMessage(messages[verdict])}
          color={VERDICT_COLORS[verdict]}
        />
      </View>
    );
  }
  if (isPressingConfirmed || pressings.length === 0) {
    return null;
  }
  return (
    <View style={styles.picker}>
      <AppText variant="overline" color="textMuted">
        {formatMessage(messages.whichPressing, {count: pressings.length})}
      </AppText>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.options}>
        {pressings.slice(0, MAX_INLINE_PRESSING_COUNT).map(pressing => (
          <Touchable
            key={pressing.releaseId}
            onPress={() => pickPressing(pressing)}
            style={styles.option}>
            <AppText
              variant="captionStrong"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}>
              {joinDetails(pressing.year, pressing.country) ||
                pressing.catalogNo}
            </AppText>
            <AppText
              variant="caption"
              color="textMuted"
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}>
              {pressing.format}
            </AppText>
          </Touchable>
        ))}
        <Button
          isCompact
          variant="text"
          label={formatMessage(messages.allPressings)}
          onPress={checkPressing}
        />
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(theme => ({
  verdict: {alignItems: 'flex-start'},
  picker: {gap: 6},
  options: {gap: 8},
  option: {
    maxWidth: 156,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: theme.border,
    borderRadius: radii.input,
  },
}));
