import { createSlice } from '@reduxjs/toolkit';

const appLockSlice = createSlice({
  name: 'appLock',
  /** `isVerified` means that the user has entered or set the PIN since the app last locked. */
  initialState: { isVerified: false },
  reducers: {
    verificationPassed: () => ({ isVerified: true }),
    verificationExpired: () => ({ isVerified: false }),
  },
});

export const { verificationPassed, verificationExpired } = appLockSlice.actions;
export const appLockReducer = appLockSlice.reducer;
