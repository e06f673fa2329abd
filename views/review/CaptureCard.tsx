import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {IconButton} from '../../components/IconButton';
import {SpineImage} from '../../components/SpineImage';
import {commonMessages} from '../../i18n/commonMessages';
import {getAlbumNameKey} from '../../identification/ownership';
import type {ReviewItem} from '../../sweep/reviewItems';
import {CandidateRow} from './CandidateRow';
import {messages} from './messages';
import {useCaptureActions} from './useCaptureActions';

interface ItemProps {
  item: ReviewItem;
}

function UnsureBody({item: {capture}}: ItemProps) {
  const {formatMessage} = useIntl();
  const {chooseCandidate, openSearch, markSkipped, typeRelease} =
    useCaptureActions(capture);
  const nameKeys = capture.candidates.map(getAlbumNameKey);
  return (
    <>
      {capture.candidates.map((candidate, index) => (
        <CandidateRow
          key={index}
          candidate={candidate}
          hasNamesake={
            nameKeys.filter(key => key === nameKeys[index]).length > 1
          }
          onPress={() => chooseCandidate(candidate)}
        />
      ))}
      {capture.candidates.length === 0 && (
        <AppText variant="caption" color="textMuted" style={styles.explanation}>
          {formatMessage(
            capture.isIdentified ? messages.noCandidates : messages.identifying,
            {text: capture.ocrText},
          )}
        </AppText>
      )}
      <View style={styles.actions}>
        <Button
          isCompact
          variant="secondary"
          icon="search"
          label={formatMessage(messages.search)}
          onPress={openSearch}
          style={styles.action}
        />
        <Button
          isCompact
          variant="secondary"
          label={formatMessage(messages.skip)}
          onPress={() => markSkipped(true)}
          style={styles.action}
        />
        <IconButton
          variant="raised"
          icon="edit"
          label={formatMessage(messages.typeIn)}
          onPress={typeRelease}
        />
      </View>
    </>
  );
}

function MatchedBody({
  item: {capture, section, isRepeat, wantlistEntries},
}: ItemProps) {
  const {formatMessage} = useIntl();
  const {changeMatch, markAnotherCopy} = useCaptureActions(capture);
  const isAdded = section === 'matched';
  const isAnotherCopy = isRepeat || capture.isAnotherCopy;
  const isWanted = wantlistEntries.length > 0;
  return (
    <>
      {capture.selection && (
        <CandidateRow
          candidate={capture.selection}
          isSelected={isAdded}
          onPress={changeMatch}
        />
      )}
      {isAdded && (isAnotherCopy || isWanted) && (
        <View style={styles.actions}>
          {isAnotherCopy && (
            <Chip color="new" label={formatMessage(messages.anotherCopy)} />
          )}
          {isWanted && (
            <Chip color="wanted" label={formatMessage(messages.onWantlist)} />
          )}
        </View>
      )}
      {!isAdded && (
        <StatusLine
          status={formatMessage(messages.notAddedAgain)}
          actionLabel={formatMessage(messages.markAnotherCopy)}
          onPress={() => markAnotherCopy(true)}
        />
      )}
    </>
  );
}

function SkippedBody({item: {capture}}: ItemProps) {
  const {formatMessage} = useIntl();
  const {markSkipped} = useCaptureActions(capture);
  return (
    <StatusLine
      status={formatMessage(messages.leftOff)}
      actionLabel={formatMessage(commonMessages.undo)}
      onPress={() => markSkipped(false)}
    />
  );
}

function StatusLine({
  status,
  actionLabel,
  onPress,
}: {
  status: string;
  actionLabel: string;
  onPress: () => void;
}) {
  return (
    <View style={styles.actions}>
      <AppText variant="caption" color="textMuted" style={styles.status}>
        {status}
      </AppText>
      <Button
        isCompact
        variant="secondary"
        label={actionLabel}
        onPress={onPress}
      />
    </View>
  );
}

const BODIES = {
  unsure: UnsureBody,
  matched: MatchedBody,
  onShelf: MatchedBody,
  skipped: SkippedBody,
};

/** A spine photo above its match, its candidates, or the way to undo a skip. */
export function CaptureCard({item}: ItemProps) {
  const Body = BODIES[item.section];
  return (
    <Card testID={`capture-${item.section}`} style={styles.card}>
      <View style={styles.photo}>
        <SpineImage relativePath={item.capture.photoPath} />
      </View>
      <Body item={item} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, marginBottom: 10, padding: 12, paddingBottom: 5},
  photo: {marginBottom: 4},
  explanation: {paddingVertical: 7},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    paddingTop: 4,
    paddingBottom: 7,
  },
  action: {flexGrow: 1, minWidth: 96},
  status: {flex: 1, minWidth: 96},
});
