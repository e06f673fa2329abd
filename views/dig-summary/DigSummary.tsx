import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {useCallback} from 'react';
import {useIntl} from 'react-intl';
import {SectionList, StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {DigItemRow} from '../../components/DigItemRow';
import {DigStats} from '../../components/DigStats';
import {ErrorState} from '../../components/EmptyState';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {SectionTitle} from '../../components/SectionTitle';
import {SkeletonRows} from '../../components/Skeleton';
import type {Queries} from '../../database/database';
import {getDig, getDigSummary, listDigItems} from '../../database/digs';
import {digItems, digs, type DigItem} from '../../database/schema/digs';
import {useLiveQuery} from '../../database/useLiveQuery';
import {joinDetails} from '../../helpers/format';
import {GUTTER} from '../../helpers/theme';
import {useNavigator} from '../../services/navigator';
import type {RouteProps} from '../../services/routes';
import {messages} from './messages';

const SECTION_NAMES = ['wanted', 'listenLater', 'others'] as const;

function getSectionName(item: DigItem): (typeof SECTION_NAMES)[number] {
  if (item.outcome === 'wanted') {
    return 'wanted';
  }
  return item.listenLater ? 'listenLater' : 'others';
}

export function DigSummary({digId}: RouteProps['DigSummary']) {
  const {formatMessage} = useIntl();
  const navigator = useNavigator();
  const loadDig = useCallback(
    async (queries: Queries) => ({
      dig: await getDig(queries, digId),
      summary: await getDigSummary(queries, digId),
      items: await listDigItems(queries, digId),
    }),
    [digId],
  );
  const {data, error, retry} = useLiveQuery(loadDig, [digs, digItems]);
  const dig = data?.dig;
  const subtitle = dig
    ? joinDetails(
        dig.place,
        formatMessage(messages.duration, {
          minuteCount: differenceInMinutes(
            dig.endedAt ?? dig.startedAt,
            dig.startedAt,
          ),
        }),
      )
    : undefined;
  const sections = SECTION_NAMES.map(name => ({
    key: name,
    title: formatMessage(messages[name]),
    data: data?.items.filter(item => getSectionName(item) === name) ?? [],
  })).filter(section => section.data.length > 0);

  return (
    <Screen
      header={
        <Header
          kind="close"
          title={formatMessage(messages.title)}
          subtitle={subtitle}
        />
      }
      footer={
        <Button
          icon="book"
          label={formatMessage(messages.openJournal)}
          onPress={() => navigator.selectTab('Journal')}
        />
      }>
      {error ? (
        <ErrorState onRetry={retry} />
      ) : data === undefined ? (
        <SkeletonRows />
      ) : (
        <SectionList
          sections={sections}
          stickySectionHeadersEnabled={false}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <Card>
              <DigStats summary={data.summary} />
            </Card>
          }
          renderSectionHeader={({section}) => (
            <SectionTitle>{section.title}</SectionTitle>
          )}
          renderItem={({item}) => <DigItemRow item={item} />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {gap: 4, padding: GUTTER, paddingTop: 8},
});
