// Expo's runtime must load before the modules that use it.
import 'expo';
import {startApp} from './app/startApp';
import {createNativeServices} from './native/services';

startApp(createNativeServices());
