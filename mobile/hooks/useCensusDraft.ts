import type { CensusFields } from '@shelfroute/core/censusForm';
import { useMutation } from '@tanstack/react-query';

import { getCensusDraft } from '../database/censusDraft';
import {
  discardCensusDraft,
  locateCensusDraft,
  setFacadePhoto,
  updateCensusDraft,
} from '../services/censusDraft';
import type { CapturedFile } from '../types/records';
import { useUserContext } from './sessionContexts';
import { useLocalQuery } from './useLocalQuery';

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
  return useMutation({ mutationFn: () => locateCensusDraft(context) });
}
