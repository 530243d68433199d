import {type PropsWithChildren, useEffect, useMemo, useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {IntlProvider} from 'react-intl';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Provider} from 'react-redux';
import {ToastHost} from '../components/ToastHost';
import {ScreenContext} from '../helpers/screen';
import {ServicesContext} from '../helpers/services';
import {colors} from '../helpers/theme';
import {selectLocale} from '../i18n/locale';
import type {Services} from '../services/services';
import type {AppStore} from '../store/store';
import {RecoveryScreen} from './RecoveryScreen';

interface Props extends PropsWithChildren {
  services: Services;
  store: AppStore;
  screenId: string;
}

/** Each screen is a separate React root, so each has its own providers. */
export const ScreenProviders = ({
  services,
  store,
  screenId,
  children,
}: Props) => {
  const {navigator, SafeAreaProvider} = services;
  const locale = selectLocale(services.appInfo.locale);
  const [isVisible, setIsVisible] = useState(true);
  useEffect(
    () => navigator.subscribeToVisibility(screenId, setIsVisible),
    [navigator, screenId],
  );
  const screen = useMemo(
    () => ({isVisible, close: () => navigator.pop(screenId)}),
    [isVisible, navigator, screenId],
  );

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <IntlProvider locale={locale} defaultLocale={locale}>
          <ScreenContext value={screen}>
            <GestureHandlerRootView style={styles.root}>
              <SafeAreaProvider>
                <ErrorBoundary FallbackComponent={RecoveryScreen}>
                  {children}
                </ErrorBoundary>
                {isVisible && <ToastHost />}
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </ScreenContext>
        </IntlProvider>
      </Provider>
    </ServicesContext>
  );
};

const styles = StyleSheet.create({
  root: {flex: 1, overflow: 'hidden', backgroundColor: colors.chrome},
});
