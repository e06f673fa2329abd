import {useIntl} from 'react-intl';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {DigStats} from '../../components/DigStats';
import type {DigSummary} from '../../database/digs';
import type {Dig} from '../../database/schema/digs';
import {messages} from './messages';

export function ActiveDigCard({dig, summary}: {dig: Dig; summary: DigSummary}) {
  const {formatMessage} = useIntl();
  return (
    <Card>
      <AppText variant="overline" color="accent">
        {formatMessage(messages.inProgress, {startedAt: dig.startedAt})}
      </AppText>
      <AppText variant="heading">
        {dig.place ?? formatMessage(messages.unnamed)}
      </AppText>
      <DigStats summary={summary} />
    </Card>
  );
}
