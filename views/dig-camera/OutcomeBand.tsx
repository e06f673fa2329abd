import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {GUTTER, useTheme} from '../../helpers/theme';
import {commonMessages} from '../../i18n/commonMessages';
import type {Outcome, Ownership} from '../../identification/types';
import {messages} from './messages';

const OUTCOME_ICONS: Record<Outcome, IconName> = {
  owned: 'check-circle',
  wanted: 'heart',
  new: 'star',
};

/** Gives the outcome by word, icon and colour, to be read at arm's length. */
export function OutcomeBand({
  outcome,
  ownedCopies,
  wantlistEntries,
}: Ownership) {
  const {formatMessage} = useIntl();
  const theme = useTheme();

  function getCaption(): string {
    if (outcome === 'new') {
      return formatMessage(messages.notOnShelf);
    }
    if (outcome === 'wanted') {
      return formatMessage(messages.wantedSince, {
        date: wantlistEntries[0].createdAt,
      });
    }
    return wantlistEntries.length > 0
      ? formatMessage(messages.alsoWanted)
      : formatMessage(messages.onShelf, {count: ownedCopies.length});
  }

  return (
    <View style={[styles.band, {backgroundColor: theme[outcome]}]}>
      <Icon
        name={OUTCOME_ICONS[outcome]}
        isFilled
        size={30}
        color="background"
      />
      <AppText
        variant="title"
        color="background"
        role="heading"
        maxFontSizeMultiplier={1.1}>
        {formatMessage(commonMessages[outcome])}
      </AppText>
      <AppText
        variant="captionStrong"
        color="background"
        align="right"
        maxFontSizeMultiplier={1.3}
        style={styles.caption}>
        {getCaption()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingVertical: 11,
  },
  caption: {flex: 1},
});
