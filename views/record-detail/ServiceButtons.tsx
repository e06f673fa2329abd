import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {useAppleMusicUrl} from '../../components/media/useAppleMusicUrl';
import {useToast} from '../../components/useToast';
import type {ReleaseFields} from '../../recognition/release';
import {useServices} from '../../services/services';
import {getServiceLinks} from './serviceLinks';

export function ServiceButtons({release}: {release: ReleaseFields}) {
  const {links} = useServices();
  const {runAction} = useToast();
  const appleMusicUrl = useAppleMusicUrl(release);
  return (
    <View style={styles.row}>
      {getServiceLinks(release, appleMusicUrl).map(({service, url}) => (
        <Button
          key={service}
          variant="outline"
          isCompact
          label={service}
          onPress={() => runAction(() => links.openUrl(url))}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  button: {flexGrow: 1, paddingHorizontal: 6},
});
