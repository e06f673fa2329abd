import {useIntl} from 'react-intl';
import {ScrollView, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Cover} from '../../components/cover/Cover';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {findWantedCandidate} from '../../dig/cards';
import type {MissCard} from '../../dig/types';
import {createStylesHook, radii} from '../../helpers/theme';
import {messages} from './messages';

interface ChecksStripProps {
  checks: MissCard[];
  onSelect: (check: MissCard) => void;
}

/** Unsure sleeves that may be wanted. They gave no buzz, so they stay until answered. */
export function ChecksStrip({checks, onSelect}: ChecksStripProps) {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  return (
    <View style={styles.strip}>
      <Icon name="heart" isFilled size={16} color="wanted" />
      <AppText
        variant="captionStrong"
        color="wanted"
        maxFontSizeMultiplier={1.4}>
        {formatMessage(messages.checkThese)}
      </AppText>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        {checks.map(check => {
          const {release} =
            findWantedCandidate(check.candidates) ?? check.candidates[0];
          return (
            <Touchable
              key={check.sleeveId}
              aria-label={formatMessage(messages.checkSleeve, {
                title: release.title,
              })}
              onPress={() => onSelect(check)}
              style={styles.check}>
              <Cover release={release} size={32} />
              <AppText
                variant="captionStrong"
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
                style={styles.title}>
                {release.title}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(theme => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 14,
    borderWidth: 1,
    borderColor: theme.wanted,
    borderRadius: radii.card,
    backgroundColor: theme.surface,
  },
  check: {flexDirection: 'row', alignItems: 'center', gap: 8, padding: 6},
  title: {maxWidth: 160},
}));
