import type { CensusFields } from '@shelfroute/core/censusForm';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { getCensusDraft } from '../database/censusDraft';
import {
  discardCensusDraft,
  locateCensusDraft,
  setFacadePhoto,
  updateCensusDraft,
} from '../services/censusDraft';
import type { CapturedFile } from '../types/records';
import { useUserContext } from './sessionContexts';
import { invalidateTopics, useLocalQuery } from './useLocalQuery';

export function useCensusDraft() {
  return useLocalQuery(['censusDraft'], ['census'], getCensusDraft);
}

/** Returns functions that change the stored draft, in call order. Each rejects with an AppError. */
export function useCensusDraftEditor() {
  const context = useUserContext();
  return {
    saveFields: (fields: CensusFields) => updateCensusDraft(context, fields),
    setFacadePhoto: (file: CapturedFile) => setFacadePhoto(context, file),
    discardDraft: () => discardCensusDraft(context),
  };
}

/** Waiting for the position can take up to 30 s. */
export function useLocateCensusDraft() {
  const context = useUserContext();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => locateCensusDraft(context),
    // Stays pending until the draft on screen has the position.
    onSuccess: () => invalidateTopics(queryClient, ['census']),
  });
}
