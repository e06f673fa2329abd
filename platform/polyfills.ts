import './expoEnvironment';
// TextDecoder, URL, URLSearchParams, structuredClone and AbortSignal.timeout.
import 'expo';
// crypto.getRandomValues, for uuid.
import 'react-native-get-random-values';
// Intl.PluralRules, for react-intl. It needs Intl.Locale to match en-GB to en.
import '@formatjs/intl-locale/polyfill-force.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
