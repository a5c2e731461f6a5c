import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ErrorCode } from '@shelfroute/core/errors';

import { sessionLoading } from './authSlice';

export interface CatalogueProgress {
  loadedCount: number;
  totalCount: number;
}

interface TransferState {
  /** A fraction from 0 to 1 for each sync item that is being sent. */
  progressByItemId: Record<string, number>;
  catalogueProgress: CatalogueProgress | null;
  /** The last error of each feed that is waiting to restart. */
  errorsByFeed: Record<string, ErrorCode>;
}

const initialState: TransferState = {
  progressByItemId: {},
  catalogueProgress: null,
  errorsByFeed: {},
};

const transferSlice = createSlice({
  name: 'transfer',
  initialState,
  reducers: {
    sendProgressed(state, { payload }: PayloadAction<{ itemId: string; fraction: number }>) {
      // Whole percents only, so that most progress events leave the state unchanged.
      state.progressByItemId[payload.itemId] = Math.floor(payload.fraction * 100) / 100;
    },
    sendEnded(state, { payload: itemId }: PayloadAction<string>) {
      delete state.progressByItemId[itemId];
    },
    catalogueProgressed(state, { payload }: PayloadAction<CatalogueProgress | null>) {
      state.catalogueProgress = payload;
    },
    feedErrorCleared(state, { payload: feedName }: PayloadAction<string>) {
      delete state.errorsByFeed[feedName];
    },
    feedFailed(state, { payload }: PayloadAction<{ feedName: string; errorCode: ErrorCode }>) {
      state.errorsByFeed[payload.feedName] = payload.errorCode;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionLoading, () => initialState),
});

export const { sendProgressed, sendEnded, catalogueProgressed, feedErrorCleared, feedFailed } =
  transferSlice.actions;
export const transferReducer = transferSlice.reducer;
