import {useIntl} from 'react-intl';
import {View} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {AppText} from '../../components/AppText';
import {OutcomeChip} from '../../components/Chip';
import type {DigCard} from '../../dig/types';
import {createStylesHook, radii} from '../../helpers/theme';
import {messages} from './messages';
import {MissCardView} from './MissCardView';
import {ResultCardView} from './ResultCardView';
import {useCardHold} from './useCardHold';
import {useDigController} from './useDigController';

interface CardSlotProps {
  card: DigCard;
  /** The newer card that waits while this one is held. */
  nextCard: DigCard | null;
}

export function CardSlot({card, nextCard}: CardSlotProps) {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  const touchHandlers = useCardHold(useDigController());
  return (
    <>
      {nextCard?.kind === 'result' && nextCard.itemId !== card.itemId && (
        <View style={styles.next}>
          <AppText
            variant="captionStrong"
            numberOfLines={1}
            style={styles.nextTitle}>
            {formatMessage(messages.nextResult, {
              title: nextCard.candidate.release.title,
            })}
          </AppText>
          <OutcomeChip outcome={nextCard.candidate.outcome} />
        </View>
      )}
      <Animated.View
        key={card.itemId ?? card.sleeveId}
        testID="dig-card"
        entering={FadeInDown.springify()}
        style={styles.card}
        {...touchHandlers}>
        {card.kind === 'result' ? (
          <ResultCardView card={card} />
        ) : (
          <MissCardView card={card} />
        )}
      </Animated.View>
    </>
  );
}

const useStyles = createStylesHook(theme => ({
  card: {
    flexShrink: 1,
    borderRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: theme.surface,
  },
  next: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 6,
    paddingLeft: 14,
    paddingRight: 6,
    borderRadius: radii.round,
    backgroundColor: theme.surface,
  },
  nextTitle: {flex: 1},
}));
