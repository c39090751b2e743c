import {Provider as StoreProvider} from 'jotai';
import {type ReactElement, useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {I18nextProvider} from 'react-i18next';
import {StatusBar} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {RootSiblingParent} from 'react-native-root-siblings';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {ApiProvider} from '@/api/ApiProvider';
import {createAppStore} from '@/atoms/createStoredAtom';
import {BackgroundSync} from '@/components/BackgroundSync';
import {CrashFallback} from '@/components/CrashFallback';
import {i18n} from '@/i18n';
import {RootNavigator} from '@/navigation/RootNavigator';
import {type Services, ServicesContext} from '@/services';
import {paperTheme} from '@/theme/libraryThemes';

export function App({services}: {services: Services}): ReactElement {
  const [store] = useState(() => createAppStore(services.storage));
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <ApiProvider>
            <SafeAreaProvider>
              <RootSiblingParent>
                <PaperProvider theme={paperTheme}>
                  <StatusBar barStyle="dark-content" />
                  <ErrorBoundary
                    FallbackComponent={CrashFallback}
                    onError={() => services.splashScreen.hide()}>
                    <BackgroundSync />
                    <RootNavigator />
                  </ErrorBoundary>
                </PaperProvider>
              </RootSiblingParent>
            </SafeAreaProvider>
          </ApiProvider>
        </I18nextProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
