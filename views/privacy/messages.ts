import {defineScopedMessages} from '../../i18n/messages';

/** PRIVACY-POLICY.md holds the same text; a test keeps the two in step. */
export const messages = defineScopedMessages('privacy', {
  title: 'Privacy',
  summary:
    'No ads and no tracking. Riffle works without an account, and we never sell your data.',
  phoneTitle: 'On your phone',
  phoneBody:
    'Your shelf, wantlist, journal and corrections are stored on your phone, and in its own backup if you use one. Spine photos are never uploaded or backed up.',
  cameraTitle: 'The camera',
  cameraBody:
    'Covers, spines, labels and barcodes are read on your phone. If a cover isn’t recognised and you’re online, Riffle sends our server a list of numbers derived from it, never the picture.\n\nLook closer sends one photo, only when you tap it. Our server examines it and keeps neither the photo nor the numbers.',
  mediaTitle: 'Art and previews',
  mediaBody:
    'To find art, barcodes, tracklists and previews, Riffle sends our server the Discogs numbers of the records you own, want or look at, without your account. Our server asks Discogs and Apple. Pictures and audio then load straight from them, so they see your IP address.',
  accountTitle: 'If you sign in',
  accountBody:
    'Our server stores your email address or Discogs username, the id that Apple, Google or Discogs gives us, and a copy of your shelf, wantlist, journal and corrections. Deleting your account in Settings erases all of it, and revokes the token we hold for Sign in with Apple.\n\nIf you connect Discogs, we keep its access token, encrypted, to import your collection and keep your wantlist in step. Nothing is added to your Discogs collection unless you ask.',
  premiumTitle: 'Premium',
  premiumBody:
    'Apple or Google takes the payment, and we never see your card. Our server checks the store’s receipt with them and doesn’t keep it or link it to your account. When a Google Play subscription replaces another, we keep a hash of the old receipt for 400 days.',
  crashTitle: 'Crash reports',
  crashBody:
    'When something breaks, Riffle sends the type of error, where in our code it happened, the time, the app version and whether it’s iOS or Android. A report holds nothing from your records and nothing that identifies you. We delete it after 90 days.',
  usageTitle: 'Usage counts',
  usageBody:
    'Riffle counts finished digs, sweeps and purchases, and visits to the Premium screen. Each count is the event’s name, its time and a random id that isn’t linked to your account. We delete them after 90 days.\n\nTurn off Usage counts in Settings to stop them. Counts that haven’t been sent are dropped too.',
  mlKitTitle: 'Google ML Kit',
  mlKitBody:
    'Riffle reads text and barcodes with Google’s ML Kit. Pictures and results stay on your phone, but ML Kit sends Google diagnostics: device and app details, an id for this installation, which features ran, performance figures and error codes. The Usage counts switch doesn’t control these.',
  networkTitle: 'Your IP address',
  networkBody:
    'Our server uses a hash of your IP address to limit how often it’s called, and discards it soon after. Its logs hold neither the address nor what you sent.',
});
