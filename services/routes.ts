import type {CatalogRelease, ReleaseFields} from '../recognition/release';

export const TAB_NAMES = ['Shelf', 'Dig', 'Wantlist', 'Journal'] as const;

export type TabName = (typeof TAB_NAMES)[number];

export type PremiumFeature = 'lookCloser' | 'labelPressing' | 'journal';

type NoProps = Record<never, never>;

/** The props of each screen, by route name. */
export interface RouteProps {
  Shelf: NoProps;
  Dig: NoProps;
  Wantlist: NoProps;
  Journal: NoProps;
  RecordDetail: {recordId: string};
  /** Adds a record with `status` when `recordId` is absent. */
  EditRecord: {recordId?: string; status?: 'owned' | 'wanted'};
  SpinePhoto: {relativePath: string};
  /** Closes itself, then calls `onSelect`. */
  CatalogSearch: {
    initialQuery?: string;
    onSelect: (release: ReleaseFields) => void;
  };
  /** Closes itself, then calls `onSelect`. */
  PressingPicker: {
    releases: CatalogRelease[];
    onSelect: (release: CatalogRelease) => void;
  };
  Import: NoProps;
  DigCamera: {digId: string};
  DigSummary: {digId: string};
  DigDetail: {digId: string};
  Sweep: NoProps;
  Review: {sweepId: string};
  Settings: NoProps;
  Privacy: NoProps;
  Notices: NoProps;
  Account: NoProps;
  EmailSignIn: NoProps;
  Discogs: NoProps;
  /** Closes itself after a purchase, then calls `onPurchased`. */
  Paywall: {feature?: PremiumFeature; onPurchased?: () => void};
}

export type RouteName = keyof RouteProps;

/** These cover the tabs and cannot be swiped away; other routes are pushed. */
export const MODAL_ROUTE_NAMES: readonly RouteName[] = [
  'EditRecord',
  'SpinePhoto',
  'CatalogSearch',
  'PressingPicker',
  'Import',
  'DigCamera',
  'DigSummary',
  'Sweep',
  'Review',
  'Paywall',
];

/** These use the dark theme whatever the setting. */
export const DARK_ROUTE_NAMES: readonly RouteName[] = [
  'DigCamera',
  'Sweep',
  'SpinePhoto',
];
