import {useState} from 'react';
import {useIntl} from 'react-intl';
import {FlatList, StyleSheet, View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {SearchInput} from '../../components/forms/SearchInput';
import {Header} from '../../components/Header';
import {ReleaseRow} from '../../components/ReleaseRow';
import {Screen} from '../../components/Screen';
import {SectionTitle} from '../../components/SectionTitle';
import {useCloseWithSelection} from '../../components/useCloseWithSelection';
import {GUTTER} from '../../helpers/theme';
import type {RouteProps} from '../../services/routes';
import {filterPressings} from './filterPressings';
import {messages} from './messages';
import {PressingRow} from './PressingRow';

export function PressingPicker({
  releases,
  onSelect,
}: RouteProps['PressingPicker']) {
  const {formatMessage} = useIntl();
  const selectRelease = useCloseWithSelection(onSelect);
  const [filter, setFilter] = useState('');
  const pressings = filterPressings(releases, filter);
  return (
    <Screen
      header={<Header kind="close" title={formatMessage(messages.title)} />}>
      <FlatList
        data={pressings}
        keyExtractor={pressing => String(pressing.releaseId)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            {releases.length > 0 && (
              <ReleaseRow release={{...releases[0], year: null}} />
            )}
            <SearchInput
              label={formatMessage(messages.filter)}
              value={filter}
              onChangeText={setFilter}
            />
            <SectionTitle>
              {formatMessage(messages.count, {count: pressings.length})}
            </SectionTitle>
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            art="aim"
            title={formatMessage(messages.noResultsTitle)}
            body={formatMessage(messages.noResultsBody)}
          />
        }
        renderItem={({item: pressing}) => (
          <PressingRow
            pressing={pressing}
            onPress={() => selectRelease(pressing)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom: GUTTER},
  header: {gap: 8},
});
