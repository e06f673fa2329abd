import type {MessageDescriptor} from 'react-intl';
import type {IconName} from '../components/Icon';
import type {TabName} from '../services/routes';
import {messages} from './messages';

export const TABS: Record<TabName, {title: MessageDescriptor; icon: IconName}> =
  {
    Shelf: {title: messages.shelf, icon: 'appstore'},
    Dig: {title: messages.dig, icon: 'scan'},
    Wantlist: {title: messages.wantlist, icon: 'heart'},
    Journal: {title: messages.journal, icon: 'book'},
  };
