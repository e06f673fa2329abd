import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {useServices} from '../../services/services';
import {AppText} from '../AppText';
import {Touchable} from '../Touchable';
import {useToast} from '../useToast';
import {messages} from './messages';

const DISCOGS_URL = 'https://www.discogs.com';

/** The linked credit that Discogs requires beside its data. */
export function DiscogsCredit({releaseId}: {releaseId?: number | null}) {
  const {formatMessage} = useIntl();
  const {links} = useServices();
  const {runAction} = useToast();
  const url = releaseId ? `${DISCOGS_URL}/release/${releaseId}` : DISCOGS_URL;
  return (
    <Touchable
      role="link"
      onPress={() => runAction(() => links.openUrl(url))}
      style={styles.link}>
      <AppText variant="caption" color="textMuted" style={styles.text}>
        {formatMessage(messages.discogsCredit)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {alignSelf: 'center', justifyContent: 'center'},
  text: {textDecorationLine: 'underline'},
});
