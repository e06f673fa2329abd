import type {IntlShape} from 'react-intl';
import {ApiError} from '../api/apiError';
import {defineScopedMessages} from '../i18n/messages';

const messages = defineScopedMessages('signInErrors', {
  unreachable:
    'Riffle’s server can’t be reached. Check your connection and try again.',
  rateLimited:
    'Too many tries. Wait {minutes, plural, one {a minute} other {# minutes}} and try again.',
  rateLimitedForHours:
    'Too many tries. Try again tomorrow, or sign in another way.',
  invalidCode: 'That code isn’t right. Check the newest email and try again.',
  expiredCode: 'That code has expired. Send a new one.',
  mailFailed: 'We couldn’t send the email. Check the address and try again.',
  invalidRequest: 'That wasn’t accepted. Check it and try again.',
  failed: 'Sign-in didn’t finish. Try again, or choose another way.',
});

/** Returns what to tell the user about a failed sign-in step. */
export function formatSignInError(
  {formatMessage}: IntlShape,
  error: unknown,
): string {
  if (!(error instanceof ApiError)) {
    return formatMessage(messages.failed);
  }
  switch (error.code) {
    case 'invalidCode':
    case 'expiredCode':
    case 'mailFailed':
    case 'invalidRequest':
      return formatMessage(messages[error.code]);
    case 'network':
    case 'timeout':
    case 'unavailable':
      return formatMessage(messages.unreachable);
    case 'rateLimited': {
      const minutes = Math.ceil((error.retryAfterMs ?? 1) / 60_000);
      return minutes > 60
        ? formatMessage(messages.rateLimitedForHours)
        : formatMessage(messages.rateLimited, {minutes});
    }
    default:
      return formatMessage(messages.failed);
  }
}
