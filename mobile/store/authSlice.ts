import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ErrorCode } from '@shelfroute/core/errors';

export interface AuthState {
  /** `failed` means signed in, but the user's database or first account download failed. */
  status: 'loading' | 'signedOut' | 'signedIn' | 'failed';
  userId: string | null;
  errorCode: ErrorCode | null;
}

const initialState: AuthState = { status: 'loading', userId: null, errorCode: null };

const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    sessionLoading: () => initialState,
    sessionOpened: (_, { payload: userId }: PayloadAction<string>): AuthState => ({
      status: 'signedIn',
      userId,
      errorCode: null,
    }),
    sessionFailed: (_, { payload: errorCode }: PayloadAction<ErrorCode>): AuthState => ({
      status: 'failed',
      userId: null,
      errorCode,
    }),
    signedOut: (): AuthState => ({ ...initialState, status: 'signedOut' }),
  },
});

export const { sessionLoading, sessionOpened, sessionFailed, signedOut } = authSlice.actions;
export const authReducer = authSlice.reducer;
