import {useIntl} from 'react-intl';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {OutcomeChip} from '../../components/Chip';
import {Notice} from '../../components/Notice';
import {ReleaseRow} from '../../components/ReleaseRow';
import {useToast} from '../../components/useToast';
import type {MissCard} from '../../dig/types';
import {joinDetails} from '../../helpers/format';
import {GUTTER} from '../../helpers/theme';
import {getAlbumNameKey} from '../../identification/ownership';
import {getAlbumKey, type ReleaseFields} from '../../recognition/release';
import {messages} from './messages';
import {getMissTitle} from './useCardAnnouncement';
import {useDigController} from './useDigController';
import {useLookCloser} from './useLookCloser';

function describeRelease({label, catalogNo, format}: ReleaseFields): string {
  return joinDetails(label, catalogNo, format);
}

export function MissCardView({card}: {card: MissCard}) {
  const intl = useIntl();
  const {formatMessage} = intl;
  const controller = useDigController();
  const {runAction} = useToast();
  const {isBusy, problem, lookCloser} = useLookCloser(card);
  const {candidates, method, photo} = card;
  const hasCandidates = candidates.length > 0;
  const hasNamesakes =
    new Set(candidates.map(getAlbumNameKey)).size < candidates.length;
  const buttonProps = {
    isCompact: true,
    variant: 'secondary',
    style: styles.button,
  } as const;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.body}>
      <View style={styles.heading}>
        <AppText variant="heading" role="heading">
          {getMissTitle(intl, card)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatMessage(
            hasCandidates ? messages.unsureBody : messages.notIdentifiedBody,
          )}
        </AppText>
      </View>
      <View>
        {candidates.map(candidate => (
          <ReleaseRow
            key={getAlbumKey(candidate.release)}
            release={candidate.release}
            details={
              hasNamesakes ? describeRelease(candidate.release) : undefined
            }
            badge={<OutcomeChip outcome={candidate.outcome} />}
            onPress={() =>
              runAction(() => controller.pickCandidate(card, candidate))
            }
          />
        ))}
      </View>
      {problem && (
        <Notice isError icon="eye" message={formatMessage(problem)} />
      )}
      <View style={styles.buttons}>
        {hasCandidates && (
          <Button
            {...buttonProps}
            icon="close"
            label={formatMessage(messages.noneOfThese)}
            onPress={() => runAction(() => controller.dismissCandidates(card))}
          />
        )}
        {!hasCandidates && method !== 'barcode' && (
          <Button
            {...buttonProps}
            icon="barcode"
            label={formatMessage(messages.scanBarcode)}
            onPress={() => controller.setMode('barcode')}
          />
        )}
        {!hasCandidates && (
          <Button
            {...buttonProps}
            icon="font-size"
            label={formatMessage(messages.typeName)}
            onPress={() => controller.setMode('typed')}
          />
        )}
        {photo && (
          <Button
            {...buttonProps}
            icon="crown"
            label={formatMessage(messages.lookCloser)}
            isBusy={isBusy}
            onPress={() => lookCloser(photo)}
          />
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  body: {gap: 6, padding: GUTTER},
  heading: {gap: 2},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  button: {flexGrow: 1},
});
