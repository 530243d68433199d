// Expo's runtime must load before the modules that use it.
import 'expo';
import {startApp} from '../app/startApp';
import {createNativeServices} from '../native/services';
import {createFakeAds} from './ads.fake';
import {createFakeBilling} from './billing.fake';

const services = createNativeServices();

startApp({
  ...services,
  ads: createFakeAds(),
  billing: createFakeBilling(services.clock, services.networkStatus),
});
