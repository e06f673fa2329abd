import {useIntl} from 'react-intl';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {spineCaptures} from '../database/schema/sweeps';
import {findPendingSweep} from '../database/sweeps';
import {useLiveQuery} from '../database/useLiveQuery';
import {defineScopedMessages} from '../i18n/messages';
import {useNavigator} from '../services/navigator';
import {Button} from './Button';
import {Notice} from './Notice';

const messages = defineScopedMessages('pendingSweep', {
  waiting:
    'Unfinished sweep of {count, plural, one {# spine} other {# spines}}',
  review: 'Review',
});

/** Leads back to Review after an unfinished sweep. Renders nothing otherwise. */
export function PendingSweepBanner({style}: {style?: StyleProp<ViewStyle>}) {
  const {formatMessage} = useIntl();
  const navigator = useNavigator();
  const {data: pendingSweep} = useLiveQuery(findPendingSweep, [spineCaptures]);
  if (!pendingSweep) {
    return null;
  }
  return (
    <View style={style}>
      <Notice
        icon="history"
        message={formatMessage(messages.waiting, {
          count: pendingSweep.captureCount,
        })}
        trailing={
          <Button
            isCompact
            variant="text"
            label={formatMessage(messages.review)}
            onPress={() =>
              navigator.open('Review', {sweepId: pendingSweep.sweepId})
            }
          />
        }
      />
    </View>
  );
}
