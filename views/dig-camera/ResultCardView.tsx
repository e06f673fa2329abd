import {useCallback} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView, StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {PreviewCredit} from '../../components/media/PreviewCredit';
import {Notice} from '../../components/Notice';
import {useToast} from '../../components/useToast';
import type {Queries} from '../../database/database';
import {getDigItem} from '../../database/digs';
import {digItems} from '../../database/schema/digs';
import {records} from '../../database/schema/records';
import {useLiveQuery} from '../../database/useLiveQuery';
import type {MissCard, ResultCard} from '../../dig/types';
import {GUTTER} from '../../helpers/theme';
import {findOwnership} from '../../identification/ownership';
import {MATCH_THRESHOLD} from '../../recognition/match';
import {AlbumHeading} from './AlbumHeading';
import {messages} from './messages';
import {OutcomeBand} from './OutcomeBand';
import {PressingStatus} from './PressingStatus';
import {ResultActions} from './ResultActions';
import {useDigController} from './useDigController';

export function ResultCardView({card}: {card: ResultCard}) {
  const {formatMessage} = useIntl();
  const controller = useDigController();
  const {runAction, showToast} = useToast();
  const {candidate, itemId, precedingMiss} = card;
  const loadCard = useCallback(
    async (queries: Queries) => ({
      ownership: await findOwnership(queries, candidate),
      item: await getDigItem(queries, itemId),
    }),
    [candidate, itemId],
  );
  const {ownership, item} = useLiveQuery(loadCard, [records, digItems])
    .data ?? {
    ownership: candidate,
    item: null,
  };

  const rememberMiss = (miss: MissCard) =>
    runAction(async () => {
      await controller.rememberPrecedingMiss(card, miss);
      showToast(formatMessage(messages.remembered));
    });

  return (
    <>
      <OutcomeBand {...ownership} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.body}>
        <AlbumHeading album={candidate} ownedCopies={ownership.ownedCopies} />
        <PreviewCredit release={candidate.release} />
        {candidate.score < MATCH_THRESHOLD && (
          <AppText variant="caption" color="textMuted">
            {formatMessage(messages.sameName)}
          </AppText>
        )}
        <PressingStatus card={card} ownership={ownership} />
        {item?.note ? <Notice icon="edit" message={item.note} /> : null}
        {precedingMiss && (
          <Notice
            icon="bulb"
            message={formatMessage(messages.rememberQuestion)}
            trailing={
              <Button
                isCompact
                variant="text"
                label={formatMessage(messages.remember)}
                onPress={() => rememberMiss(precedingMiss)}
              />
            }
          />
        )}
        <ResultActions card={card} ownership={ownership} item={item} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({body: {gap: 12, padding: GUTTER}});
