import {useIntl, type IntlShape} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {StatusLine} from '../../components/StatusLine';
import {useNavigator} from '../../services/navigator';
import {
  selectOwnImport,
  type DiscogsConnection,
  type ImportSummary,
} from '../../store/discogs';
import {useAppSelector} from '../../store/store';
import {requestImport} from '../../sync/discogs/connection';
import {ImportProgress} from './ImportProgress';
import {messages} from './messages';
import {useDiscogsAction} from './useDiscogsAction';

function describeLastImport(
  {formatMessage}: IntlShape,
  importedAt: number | null,
  summary: ImportSummary | null,
) {
  const hint = formatMessage(messages.importHint);
  const dateText =
    importedAt === null
      ? null
      : formatMessage(messages.importedOn, {date: importedAt});
  if (summary === null) {
    return {
      text: dateText ?? formatMessage(messages.neverImported),
      detail: hint,
    };
  }
  return {
    text: formatMessage(messages.importSummary, {...summary}),
    detail:
      summary.knownCount > 0
        ? formatMessage(messages.importKnown, {...summary})
        : (dateText ?? hint),
  };
}

export function CollectionCard({connection}: {connection: DiscogsConnection}) {
  const intl = useIntl();
  const {formatMessage} = intl;
  const navigator = useNavigator();
  const ownImport = useAppSelector(selectOwnImport);
  const importAction = useDiscogsAction(requestImport);
  const {collectionImport, importedAt, isRevoked} = connection;
  const summary = ownImport?.summary ?? null;
  const isSaving = collectionImport?.id === ownImport?.id && summary === null;

  if (collectionImport && (!collectionImport.isFinished || isSaving)) {
    return (
      <ImportProgress
        connection={connection}
        collectionImport={collectionImport}
      />
    );
  }
  const isImported = importedAt !== null || summary !== null;
  return (
    <Card>
      <StatusLine
        icon={isImported ? 'check-circle' : 'cloud-download'}
        color={isImported ? 'owned' : 'textMuted'}
        {...describeLastImport(intl, importedAt, summary)}
      />
      {summary !== null && summary.missedCount > 0 && (
        <Notice
          icon="warning"
          isError
          message={formatMessage(messages.importMissed, {...summary})}
        />
      )}
      {!isRevoked && (
        <View style={styles.buttons}>
          {summary !== null && (
            <Button
              isCompact
              label={formatMessage(messages.viewShelf)}
              onPress={() => navigator.selectTab('Shelf')}
              style={styles.button}
            />
          )}
          <Button
            variant={isImported ? 'secondary' : 'primary'}
            isCompact
            label={formatMessage(
              isImported ? messages.importAgain : messages.importFirst,
            )}
            style={styles.button}
            {...importAction}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  button: {flexGrow: 1},
});
