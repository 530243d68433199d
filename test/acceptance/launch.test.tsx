import {launchApp} from '../support/app';
import {suspendCalls} from '../support/mediaDevice';
import {createTestServices} from '../support/services';

const createOnboardedServices = () => {
  const services = createTestServices();
  services.keyValueStore.values.set(
    'persist:settings',
    JSON.stringify({onboarded: 'true'}),
  );
  return services;
};

it.each([
  ['the media library and the queue', 'keyValueStore', 'getAllKeys'],
  ['the volumes', 'fileStorage', 'getVolumes'],
  ['billing', 'billing', 'getEntitlement'],
])(
  'starts the viewfinder without waiting for %s',
  async (_, service, method) => {
    const services = createOnboardedServices();
    suspendCalls(services[service], method);

    await launchApp(services);

    expect(services.camera.isRunning()).toBe(true);
  },
);
