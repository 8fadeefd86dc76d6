import {configureStore} from '@reduxjs/toolkit';
import {persistStore} from 'redux-persist';
import {t} from '../i18n';
import {slices} from '../registry/slices';
import {api} from '../service/api';
import {PlainError} from '../service/apiError';
import {watchHttp} from '../service/http';
import {connectionLost} from './connection';
import {listeners} from './listeners';
import {retryUnwritten} from './persisted';
import {sessionExpired} from './session';

export const store = configureStore({
  reducer: {...slices, [api.reducerPath]: api.reducer},
  middleware: defaults =>
    // Both checks walk the whole state on every action, which stalls on years of readings.
    defaults({serializableCheck: false, immutableCheck: false})
      .prepend(listeners.middleware)
      .concat(api.middleware),
});

export const persistor = persistStore(store);

export type RootState = ReturnType<typeof store.getState>;
export type AppDispatch = typeof store.dispatch;

watchHttp({
  onUnreachable: () => store.dispatch(connectionLost()),
  onUnauthorized: () => store.dispatch(sessionExpired()),
});

/** Resolves once the persisted slices are on disk. Await it before sending money. */
export async function saveNow(): Promise<void> {
  await persistor.flush();
  if (!(await retryUnwritten()))
    throw new PlainError(t('common.not_saved_on_phone'));
}
