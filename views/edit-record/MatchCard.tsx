import {useQuery} from '@tanstack/react-query';
import {useFormikContext} from 'formik';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {fieldMessages} from '../../components/records/messages';
import {ReleaseRow} from '../../components/ReleaseRow';
import {commonMessages} from '../../i18n/commonMessages';
import {
  getAlbumKey,
  pickReleaseFields,
  type ReleaseFields,
} from '../../recognition/release';
import {useNavigator} from '../../services/navigator';
import {useRuntime} from '../../store/runtime';
import {getReleaseValues, type FormValues} from './formValues';
import {messages} from './messages';

function usePressings(releaseId: number | null) {
  const {catalog} = useRuntime();
  const {data} = useQuery({
    queryKey: ['albumReleases', releaseId],
    queryFn: () =>
      releaseId === null ? [] : catalog.getAlbumReleases(releaseId),
    networkMode: 'always',
  });
  return data ?? [];
}

/** Links the form to an album of the catalog, and to one of its pressings. */
export function MatchCard() {
  const {formatMessage} = useIntl();
  const navigator = useNavigator();
  const {initialValues, values, setValues, setFieldValue} =
    useFormikContext<FormValues>();
  const {match} = values;
  const pressings = usePressings(match?.releaseId ?? null);

  function applyRelease(release: ReleaseFields, isPressingConfirmed: boolean) {
    const isSameAlbum =
      match !== null && getAlbumKey(match) === getAlbumKey(release);
    // Choosing the same album again must not undo a checked pressing.
    if (isSameAlbum && !isPressingConfirmed) {
      return;
    }
    const previousMatch = match ?? initialValues.match;
    void setValues({
      ...values,
      ...getReleaseValues(release),
      // The old release's barcode would make Dig identify it as this record.
      barcode:
        previousMatch === null || previousMatch.releaseId === release.releaseId
          ? values.barcode
          : '',
      match: release.releaseId === null ? null : pickReleaseFields(release),
      isPressingConfirmed,
    });
  }

  function searchCatalog() {
    navigator.open('CatalogSearch', {
      initialQuery:
        match === null ? `${values.artist} ${values.title}`.trim() : '',
      onSelect: release => applyRelease(release, false),
    });
  }

  if (match === null) {
    return (
      <Card>
        <Button
          variant="secondary"
          icon="search"
          label={formatMessage(messages.searchCatalog)}
          onPress={searchCatalog}
        />
        <AppText variant="caption" color="textMuted" align="center">
          {formatMessage(messages.searchHint)}
        </AppText>
      </Card>
    );
  }
  return (
    <Card style={styles.matchCard}>
      <ReleaseRow
        release={match}
        details={formatMessage(
          values.isPressingConfirmed
            ? fieldMessages.pressingChecked
            : commonMessages.pressingNotChecked,
        )}
        trailing={
          <IconButton
            icon="disconnect"
            color="textMuted"
            label={formatMessage(messages.unlink)}
            onPress={() => setFieldValue('match', null)}
          />
        }
      />
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          isCompact
          label={formatMessage(messages.changeAlbum)}
          onPress={searchCatalog}
          style={styles.button}
        />
        {pressings.length > 0 && (
          <Button
            variant="secondary"
            isCompact
            label={formatMessage(messages.choosePressing)}
            onPress={() =>
              navigator.open('PressingPicker', {
                releases: pressings,
                onSelect: release => applyRelease(release, true),
              })
            }
            style={styles.button}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  matchCard: {gap: 4, padding: 12, paddingTop: 6},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  button: {flexGrow: 1},
});
