import {useEffect, type ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';
import CrashPage from './src/Components/CrashPage';
import Splash from './src/Components/Splash';
import ToastHost from './src/Components/ToastHost';
import {ThemeProvider} from './src/context/theme';
import './src/i18n';
import AppNavigator from './src/Navigations/AppNavigator';
import {persistor, store} from './src/redux/store';
import {restoreSession} from './src/service/session';
import SignedInTasks from './src/Navigations/SignedInTasks';
import {watchConnection} from './src/service/connectionWatch';

export default function App(): ReactElement {
  useEffect(watchConnection, []);
  return (
    <Provider store={store}>
      <ThemeProvider>
        <GestureHandlerRootView style={styles.fill}>
          <SafeAreaProvider>
            <PersistGate
              persistor={persistor}
              loading={<Splash />}
              onBeforeLift={restoreSession}>
              <ErrorBoundary FallbackComponent={CrashPage}>
                <AppNavigator />
                <SignedInTasks />
              </ErrorBoundary>
            </PersistGate>
            <ToastHost />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ThemeProvider>
    </Provider>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
