import type {ComponentType} from 'react';
import type {RouteName, RouteProps} from '../services/routes';

export const SCREENS: {[Name in RouteName]: ComponentType<RouteProps[Name]>} = {
  Shelf: () => null,
  Dig: () => null,
  Wantlist: () => null,
  Journal: () => null,
  RecordDetail: () => null,
  EditRecord: () => null,
  SpinePhoto: () => null,
  CatalogSearch: () => null,
  PressingPicker: () => null,
  Import: () => null,
  DigCamera: () => null,
  DigSummary: () => null,
  DigDetail: () => null,
  Sweep: () => null,
  Review: () => null,
  Settings: () => null,
  Privacy: () => null,
  Notices: () => null,
  Account: () => null,
  EmailSignIn: () => null,
  Discogs: () => null,
  Paywall: () => null,
};

export const ROUTE_NAMES = Object.keys(SCREENS) as RouteName[];
