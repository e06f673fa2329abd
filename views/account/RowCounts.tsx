import {useIntl} from 'react-intl';
import {StatRow} from '../../components/StatRow';
import {messages} from './messages';
import type {AccountCounts} from './useAccountCounts';

const COUNT_NAMES = ['ownedCount', 'wantedCount', 'digCount'] as const;

export function RowCounts({counts}: {counts: AccountCounts}) {
  const {formatMessage} = useIntl();
  return (
    <StatRow
      stats={COUNT_NAMES.map(name => ({
        count: counts[name],
        label: formatMessage(messages[name], counts),
      }))}
    />
  );
}
