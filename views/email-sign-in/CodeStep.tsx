import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {ApiError} from '../../api/apiError';
import {readData} from '../../api/client';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Header} from '../../components/Header';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {formatSignInError} from '../../components/signInErrors';
import {useBackHandler} from '../../components/useBackHandler';
import {useToast} from '../../components/useToast';
import {useNavigator} from '../../services/navigator';
import {useRuntime} from '../../store/runtime';
import {completeSignIn} from '../../sync/session';
import {CODE_LENGTH, CodeInput} from './CodeInput';
import {messages} from './messages';
import {useCodeRequest} from './useCodeRequest';
import {useCountdown} from './useCountdown';

const RESEND_DELAY_SECONDS = 30;

interface CodeStepProps {
  email: string;
  onChangeAddress: () => void;
}

function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function CodeStep({email, onChangeAddress}: CodeStepProps) {
  const intl = useIntl();
  const {formatMessage} = intl;
  const runtime = useRuntime();
  const navigator = useNavigator();
  const {showToast} = useToast();
  const [code, setCode] = useState('');
  const countdown = useCountdown(RESEND_DELAY_SECONDS);
  useBackHandler(onChangeAddress);

  const verification = useMutation({
    async mutationFn(enteredCode: string) {
      const body = {email, code: enteredCode};
      const call = runtime.api.anonymous.POST('/auth/email/verify', {body});
      await completeSignIn(runtime, await readData(call));
    },
    onError(error) {
      // After a connection failure the same code is worth sending again.
      if (hasErrorCode(error, 'invalidCode')) {
        setCode('');
      }
    },
  });
  const codeRequest = useCodeRequest(() => {
    setCode('');
    verification.reset();
    countdown.restartCountdown();
    showToast(formatMessage(messages.resent));
  });

  function verifyCode(enteredCode: string) {
    codeRequest.reset();
    verification.mutate(enteredCode, {onSuccess: () => navigator.close()});
  }

  function changeCode(nextCode: string) {
    if (verification.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    verification.reset();
    if (nextCode.length === CODE_LENGTH) {
      verifyCode(nextCode);
    }
  }

  const error = codeRequest.error ?? verification.error;
  const isExpired = hasErrorCode(verification.error, 'expiredCode');
  const seconds = isExpired ? 0 : countdown.remainingSeconds;

  return (
    <Screen
      isScrollable
      header={
        <Header
          kind="back"
          title={formatMessage(messages.codeTitle)}
          onLeave={onChangeAddress}
        />
      }
      footer={
        <Button
          label={formatMessage(messages.signIn)}
          isBusy={verification.isPending}
          isDisabled={code.length < CODE_LENGTH || isExpired}
          onPress={() => verifyCode(code)}
        />
      }>
      <View accessible style={styles.instruction}>
        <AppText color="textMuted">{formatMessage(messages.codeBody)}</AppText>
        <AppText variant="bodyStrong">{email}</AppText>
      </View>
      <CodeInput
        code={code}
        isInvalid={isExpired || hasErrorCode(error, 'invalidCode')}
        onChangeCode={changeCode}
      />
      {error && (
        <Notice
          icon="exclamation-circle"
          isError
          message={formatSignInError(intl, error)}
        />
      )}
      <View>
        {seconds > 0 ? (
          <AppText
            variant="caption"
            color="textMuted"
            align="center"
            style={styles.countdown}>
            {formatMessage(messages.resendCountdown, {seconds})}
          </AppText>
        ) : (
          <Button
            variant="text"
            isCompact
            label={formatMessage(messages.resend)}
            isBusy={codeRequest.isPending}
            onPress={() => codeRequest.mutate(email)}
          />
        )}
        <Button
          variant="text"
          isCompact
          label={formatMessage(messages.changeAddress)}
          onPress={onChangeAddress}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  instruction: {marginBottom: 8},
  // As tall as the button that replaces it.
  countdown: {paddingVertical: 13},
});
