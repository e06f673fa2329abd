import type {AppConfig} from '../../services/services';

/** The stores' own pages. Each store's standard terms govern the subscription. */
export const STORE_URLS: Record<
  AppConfig['platform'],
  {terms: string; subscriptions: string}
> = {
  ios: {
    terms: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
    subscriptions: 'https://apps.apple.com/account/subscriptions',
  },
  android: {
    terms: 'https://play.google.com/about/play-terms/',
    subscriptions: 'https://play.google.com/store/account/subscriptions',
  },
};
