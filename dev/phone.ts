import '../platform/polyfills';
import {launchApp} from '../platform/navigation/launchApp';
import {createPhoneServices} from '../platform/services';
import {FakeBilling} from './fakes/billing';
import {createFakeAppleSignIn, createFakeGoogleSignIn} from './fakes/signIn';

// The entry of debug builds: a real device, with a fake store and test logins.
const services = createPhoneServices();

launchApp({
  ...services,
  billing: new FakeBilling(services.secureStore),
  appleSignIn: createFakeAppleSignIn(services.config.apiUrl),
  googleSignIn: createFakeGoogleSignIn(services.config.apiUrl),
});
