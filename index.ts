import './platform/polyfills';
import {launchApp} from './platform/navigation/launchApp';
import {createPhoneServices} from './platform/services';

launchApp(createPhoneServices());
