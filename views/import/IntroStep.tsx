import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {useToast} from '../../components/useToast';
import {createStylesHook, getTint, radii} from '../../helpers/theme';
import {useServices} from '../../services/services';
import {messages} from './messages';

const DISCOGS_EXPORT_URL = 'https://www.discogs.com/users/export';
const STEP_MESSAGES = [
  messages.stepExport,
  messages.stepDownload,
  messages.stepChoose,
];

export function IntroStep({onChooseFile}: {onChooseFile: () => void}) {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  const {links} = useServices();
  const {runAction} = useToast();
  return (
    <Screen
      isScrollable
      header={<Header kind="close" title={formatMessage(messages.title)} />}
      footer={
        <Button
          icon="folder-open"
          label={formatMessage(messages.chooseFile)}
          onPress={onChooseFile}
        />
      }>
      <AppText color="textMuted">{formatMessage(messages.introBody)}</AppText>
      <Card style={styles.steps}>
        {STEP_MESSAGES.map((message, index) => (
          <View key={message.id} style={styles.step}>
            <View style={styles.number}>
              <AppText
                variant="heading"
                color="accent"
                allowFontScaling={false}>
                {index + 1}
              </AppText>
            </View>
            <AppText style={styles.stepText}>{formatMessage(message)}</AppText>
          </View>
        ))}
      </Card>
      <Button
        variant="text"
        icon="export"
        label={formatMessage(messages.openDiscogs)}
        onPress={() => runAction(() => links.openUrl(DISCOGS_EXPORT_URL))}
      />
    </Screen>
  );
}

const useStyles = createStylesHook(theme => ({
  steps: {gap: 20, marginTop: 8, paddingVertical: 20},
  step: {flexDirection: 'row', alignItems: 'center', gap: 14},
  number: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: getTint(theme.accent),
  },
  stepText: {flex: 1},
}));
