import './expoEnvironment';
// TextDecoder, URL, URLSearchParams, structuredClone and AbortSignal.timeout.
import 'expo';
// crypto.getRandomValues, for uuid.
import 'react-native-get-random-values';
// Intl.PluralRules, for react-intl.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
