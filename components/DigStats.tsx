import {useIntl} from 'react-intl';
import type {DigSummary} from '../database/digs';
import {messages} from './messages';
import {StatRow} from './StatRow';

const STAT_NAMES = ['flipped', 'owned', 'wanted', 'new'] as const;

export function DigStats({summary}: {summary: DigSummary}) {
  const {formatMessage} = useIntl();
  return (
    <StatRow
      maxLabelFontScale={1.4}
      stats={STAT_NAMES.map(name => ({
        count: summary[name],
        label: formatMessage(messages[name]),
        color: name === 'flipped' ? 'text' : name,
      }))}
    />
  );
}
