import {defineScopedMessages} from '../../i18n/messages';

export const messages = defineScopedMessages('catalogSearch', {
  title: 'Find a record',
});
