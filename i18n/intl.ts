import {createIntl, createIntlCache} from 'react-intl';

const LOCALE = 'en-GB';

/** Shared by every screen's provider and by code outside React. */
export const intl = createIntl(
  {locale: LOCALE, defaultLocale: LOCALE},
  createIntlCache(),
);
