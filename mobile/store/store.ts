import { configureStore } from '@reduxjs/toolkit';

import { appLockReducer } from './appLockSlice';
import { authReducer } from './authSlice';
import { connectivityReducer } from './connectivitySlice';
import { transferReducer } from './transferSlice';

export function createAppStore() {
  return configureStore({
    reducer: {
      appLock: appLockReducer,
      auth: authReducer,
      connectivity: connectivityReducer,
      transfer: transferReducer,
    },
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
export type RootState = ReturnType<AppStore['getState']>;
export type AppDispatch = AppStore['dispatch'];
