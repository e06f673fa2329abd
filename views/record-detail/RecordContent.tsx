import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {AddToCollectionButton} from '../../components/media/AddToCollectionButton';
import {Tracklist} from '../../components/media/Tracklist';
import {useRecordActions} from '../../components/records/useRecordActions';
import {Screen} from '../../components/Screen';
import {SpineImage} from '../../components/SpineImage';
import {Touchable} from '../../components/Touchable';
import {useToast} from '../../components/useToast';
import type {VinylRecord} from '../../database/schema/records';
import {useNavigator} from '../../services/navigator';
import {useServices} from '../../services/services';
import {messages} from './messages';
import {RecordFacts} from './RecordFacts';
import {RecordHeading} from './RecordHeading';
import {ServiceButtons} from './ServiceButtons';
import {getDiscogsUrl} from './serviceLinks';

interface RecordContentProps {
  record: VinylRecord;
  onDeleted: () => void;
}

export function RecordContent({record, onDeleted}: RecordContentProps) {
  const {formatMessage} = useIntl();
  const navigator = useNavigator();
  const {sharing} = useServices();
  const {runAction} = useToast();
  const {moveAction, editAction, openMenu} = useRecordActions(
    record,
    onDeleted,
  );
  const {title, artist, spinePhotoPath} = record;

  function shareRecord() {
    const name = formatMessage(messages.shareText, {title, artist});
    return runAction(() =>
      sharing.shareText(`${name}\n${getDiscogsUrl(record)}`),
    );
  }

  const headerActions = (
    <>
      <IconButton
        icon="share-alt"
        label={formatMessage(messages.share)}
        onPress={shareRecord}
      />
      <IconButton
        icon={editAction.icon}
        label={editAction.label}
        onPress={editAction.run}
      />
      <IconButton
        icon="ellipsis"
        label={formatMessage(messages.more)}
        onPress={openMenu}
      />
    </>
  );

  return (
    <Screen
      isScrollable
      header={<Header kind="back" actions={headerActions} />}>
      <RecordHeading record={record} />
      {spinePhotoPath !== null && (
        <Touchable
          aria-label={formatMessage(messages.zoomSpine)}
          onPress={() =>
            navigator.open('SpinePhoto', {relativePath: spinePhotoPath})
          }
          style={styles.spine}>
          <SpineImage relativePath={spinePhotoPath} />
        </Touchable>
      )}
      <ServiceButtons release={record} />
      {record.status === 'wanted' ? (
        <Button
          variant="secondary"
          icon={moveAction.icon}
          label={moveAction.label}
          onPress={moveAction.run}
        />
      ) : (
        <AddToCollectionButton record={record} />
      )}
      <Tracklist release={record} />
      <RecordFacts record={record} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  spine: {justifyContent: 'center', marginVertical: -6},
});
