import type {ComponentType} from 'react';
import type {RouteName, RouteProps} from '../services/routes';
import {Account} from '../views/account/Account';
import {CatalogSearch} from '../views/catalog-search/CatalogSearch';
import {DigCamera} from '../views/dig-camera/DigCamera';
import {DigDetail} from '../views/dig-detail/DigDetail';
import {DigSummary} from '../views/dig-summary/DigSummary';
import {Dig} from '../views/dig/Dig';
import {Discogs} from '../views/discogs/Discogs';
import {EditRecord} from '../views/edit-record/EditRecord';
import {EmailSignIn} from '../views/email-sign-in/EmailSignIn';
import {Import} from '../views/import/Import';
import {Journal} from '../views/journal/Journal';
import {Notices} from '../views/notices/Notices';
import {Paywall} from '../views/paywall/Paywall';
import {PressingPicker} from '../views/pressing-picker/PressingPicker';
import {Privacy} from '../views/privacy/Privacy';
import {RecordDetail} from '../views/record-detail/RecordDetail';
import {Review} from '../views/review/Review';
import {Settings} from '../views/settings/Settings';
import {Shelf} from '../views/shelf/Shelf';
import {SpinePhoto} from '../views/spine-photo/SpinePhoto';
import {Sweep} from '../views/sweep/Sweep';
import {Wantlist} from '../views/wantlist/Wantlist';

export const SCREENS: {[Name in RouteName]: ComponentType<RouteProps[Name]>} = {
  Shelf,
  Dig,
  Wantlist,
  Journal,
  RecordDetail,
  EditRecord,
  SpinePhoto,
  CatalogSearch,
  PressingPicker,
  Import,
  DigCamera,
  DigSummary,
  DigDetail,
  Sweep,
  Review,
  Settings,
  Privacy,
  Notices,
  Account,
  EmailSignIn,
  Discogs,
  Paywall,
};

export const ROUTE_NAMES = Object.keys(SCREENS) as RouteName[];
