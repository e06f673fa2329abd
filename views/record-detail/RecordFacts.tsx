import {useIntl, type IntlShape, type MessageDescriptor} from 'react-intl';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {fieldMessages} from '../../components/records/messages';
import {isPressingUnknown} from '../../components/records/pressing';
import {SectionTitle} from '../../components/SectionTitle';
import {MAX_RATING} from '../../database/recordsLimits';
import type {VinylRecord} from '../../database/schema/records';
import {createStylesHook} from '../../helpers/theme';
import {messages} from './messages';

type Fact = [name: MessageDescriptor, value: string | number | null | false];

function getFacts(record: VinylRecord, {formatMessage}: IntlShape): Fact[] {
  const {rating, source, confidence} = record;
  const isRecognized = source === 'sweep' || source === 'dig';
  const matchMessage = record.manuallyCorrected
    ? messages.matchCorrected
    : messages.matchConfidence;
  return [
    [fieldMessages.label, record.label],
    [fieldMessages.catalogNo, record.catalogNo],
    [fieldMessages.year, record.year],
    [fieldMessages.format, record.format],
    [fieldMessages.country, record.country],
    [fieldMessages.barcode, record.barcode],
    [
      messages.pressing,
      formatMessage(
        record.isPressingConfirmed
          ? messages.pressingChecked
          : messages.pressingNotChecked,
      ),
    ],
    [fieldMessages.mediaCondition, record.mediaCondition],
    [fieldMessages.sleeveCondition, record.sleeveCondition],
    [
      messages.rating,
      rating && formatMessage(messages.ratingValue, {rating, max: MAX_RATING}),
    ],
    [messages.collectionFolder, record.collectionFolder],
    [
      messages.added,
      formatMessage(messages.addedValue, {date: record.createdAt, source}),
    ],
    [messages.match, isRecognized && formatMessage(matchMessage, {confidence})],
  ];
}

/** The record's notes and every field that has a value. */
export function RecordFacts({record}: {record: VinylRecord}) {
  const styles = useStyles();
  const intl = useIntl();
  const facts = getFacts(record, intl).filter(([, value]) => value);
  return (
    <>
      {record.notes !== null && (
        <>
          <SectionTitle>{intl.formatMessage(fieldMessages.notes)}</SectionTitle>
          <Card>
            <AppText selectable>{record.notes}</AppText>
          </Card>
        </>
      )}
      <SectionTitle>{intl.formatMessage(messages.details)}</SectionTitle>
      <Card style={styles.card}>
        {facts.map(([name, value], index) => (
          <View
            key={name.id}
            accessible
            style={[styles.fact, index > 0 && styles.divided]}>
            <AppText color="textMuted">{intl.formatMessage(name)}</AppText>
            <AppText selectable style={styles.value}>
              {value}
            </AppText>
          </View>
        ))}
      </Card>
      {isPressingUnknown(record) && (
        <AppText variant="caption" color="textMuted">
          {intl.formatMessage(messages.pressingHint)}
        </AppText>
      )}
    </>
  );
}

const useStyles = createStylesHook(theme => ({
  card: {gap: 0, paddingVertical: 4},
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 16,
    paddingVertical: 11,
  },
  divided: {borderTopWidth: 1, borderTopColor: theme.border},
  value: {flexShrink: 1},
}));
