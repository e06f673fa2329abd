import {defineScopedMessages} from '../../i18n/messages';

export const messages = defineScopedMessages('settings', {
  signIn: 'Sign in',
  signInHint: 'Sync your shelf across phones. Optional.',
  account: 'Account',
  signedInWith:
    'Signed in with {provider, select, apple {Apple} google {Google} discogs {Discogs} other {email}}',
  sessionExpired: 'Sign in again to keep syncing',

  premium: 'Premium',
  getPremium: 'Get Riffle Premium',
  getPremiumHint: 'Look closer, label pressing check and your whole journal',
  premiumPlan: 'Premium, {plan, select, yearly {yearly} other {monthly}}',
  trialUntil: 'Free trial until {date}',
  activeUntil: 'Active until {date}',
  unconfirmed: 'Active. Confirming with the store.',
  manageSubscription: 'Manage subscription',
  restore: 'Restore purchases',

  appearance: 'Look and feel',
  theme: 'Theme',
  system: 'Match the phone',
  light: 'Light',
  dark: 'Dark',
  ownedBuzz: 'Try the Owned buzz',
  ownedBuzzHint: 'One long pulse',
  wantedBuzz: 'Try the Wanted buzz',
  wantedBuzzHint: 'Two short pulses',

  records: 'Your records',
  import: 'Import a CSV file',
  importHint: 'A Discogs collection or wantlist export',
  export: 'Export {status, select, owned {shelf} other {wantlist}}',
  nothingToExport: 'Nothing to export yet',

  about: 'Privacy and about',
  usageCounts: 'Usage counts',
  usageCountsHint: 'Anonymous, like digs finished',
  privacy: 'Privacy',
  notices: 'Notices and licences',
  catalog: 'Catalogue of {date}',
  catalogSize:
    '{releaseCount, plural, one {# pressing} other {# pressings}} · {megabytes} MB',
  version: 'Riffle {version}',
});
