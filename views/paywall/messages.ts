import {defineScopedMessages} from '../../i18n/messages';

export const messages = defineScopedMessages('paywall', {
  title: 'Riffle Premium',
  lookCloserTitle: 'Look closer',
  lookCloserBody: 'A second look at sleeves we couldn’t name',
  labelPressingTitle: 'Pressing check by label',
  labelPressingBody: 'For records made before barcodes',
  journalTitle: 'Your whole journal',
  journalBody: 'Every dig, not only the latest',
  plans: 'Plans',
  yearly: 'Yearly',
  monthly: 'Monthly',
  charge: '{price} a {plan, select, yearly {year} other {month}}',
  trial: '{dayCount, plural, one {# day} other {# days}} free',
  startTrial: 'Start free trial',
  subscribe: 'Subscribe',
  trialTerms: '{trial}, then {charge}. {renewal}',
  paidTerms: '{charge}. {renewal}',
  renewal:
    'Renews automatically unless you cancel in {platform, select, ios {the App Store at least 24 hours} other {Google Play}} before it ends.',
  terms: 'Terms',
  privacy: 'Privacy',
  restore: 'Restore',
  unavailableTitle: 'The store isn’t answering',
  unavailableBody:
    'Check your connection, and that you’re signed in to {platform, select, ios {the App Store} other {Google Play}}.',
  pending:
    'Waiting for your payment to be approved. Premium starts by itself when it is, so you can close this.',
  cancelled: 'Purchase cancelled. You haven’t been charged.',
  failed:
    'The purchase didn’t go through. Try again, or tap Restore if you’ve already subscribed.',
  restored: 'Your subscription is restored',
  nothingToRestore: 'No subscription found for this store account.',
  restoreFailed: 'Couldn’t reach the store to restore. Try again.',
  successTitle: 'Premium is on',
  successBody: 'Thank you. All of this is yours now.',
});
