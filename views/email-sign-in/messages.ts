import {defineScopedMessages} from '../../i18n/messages';

export const messages = defineScopedMessages('emailSignIn', {
  addressTitle: 'Your email',
  addressBody: 'We’ll send you a six-digit code. No password needed.',
  addressLabel: 'Email address',
  addressPlaceholder: 'you@example.com',
  addressInvalid: 'Enter an address like you@example.com',
  sendCode: 'Send code',

  codeTitle: 'Check your email',
  codeBody: 'We sent a code that works for 10 minutes to',
  codeLabel: 'Six-digit code',
  signIn: 'Sign in',
  resend: 'Send a new code',
  resendCountdown: 'You can ask for a new code in {seconds} s',
  resent: 'A new code is on its way',
  changeAddress: 'Use another address',
});
