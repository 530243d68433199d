import type {ScreenName} from '../services/screens';
import type {Services} from '../services/services';
import {selectSettings} from '../store/settings';
import {type AppStore, loadStore} from '../store/store';
import {runLaunchTasks} from './launchTasks';
import {ScreenProviders} from './ScreenProviders';
import {SCREEN_LOADERS} from './screens';

const registerScreen = <Name extends ScreenName>(
  name: Name,
  services: Services,
  store: AppStore,
) =>
  services.navigator.registerScreen(name, () => {
    const Screen = SCREEN_LOADERS[name]();
    return ({screenId, params}) => (
      <ScreenProviders services={services} store={store} screenId={screenId}>
        <Screen {...params} />
      </ScreenProviders>
    );
  });

/** Resolves with the store once the persisted settings have loaded. */
export const startApp = (services: Services): Promise<AppStore> => {
  const storePromise = loadStore(services).then(store => {
    (Object.keys(SCREEN_LOADERS) as ScreenName[]).forEach(name =>
      registerScreen(name, services, store),
    );
    runLaunchTasks(store, services);
    return store;
  });

  services.navigator.subscribeToLaunch(async () => {
    const {onboarded} = selectSettings((await storePromise).getState());
    services.navigator.setRoot(onboarded ? 'Camera' : 'Welcome');
  });
  return storePromise;
};
