import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { UserContext } from '../services/userContext';
import {
  addOrderLines,
  editVisit,
  removeOrderLine,
  removeStockLine,
  setAnswer,
  setNotPossibleDraft,
  setOrderQuantity,
  setStockQuantity,
  type VisitEdit,
} from '../services/visits/visitEdits';
import { addMedia, deleteMedia } from '../services/visits/visitMedia';
import type { CapturedFile } from '../types/records';
import { useUserContext } from './sessionContexts';
import { getVisitQueryOptions } from './useVisits';

type VisitEditor = ReturnType<typeof createVisitEditor>;

export function createVisitEditor(context: UserContext, queryClient: QueryClient, visitId: string) {
  const { queryKey } = getVisitQueryOptions(context, visitId);

  /** Shows the edit at once and saves it. If saving fails, the stored visit is shown again. */
  async function applyEdit(edit: VisitEdit): Promise<void> {
    try {
      // A read that began before this edit would otherwise overwrite it on screen.
      void queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(
        queryKey,
        (draft) => draft && { ...draft, visit: edit(draft.visit) },
      );
      await editVisit(context, visitId, edit);
    } catch (error) {
      void queryClient.invalidateQueries({ queryKey });
      throw error;
    }
  }

  function bindEdit<Parameters extends unknown[]>(
    createEdit: (...values: Parameters) => VisitEdit,
  ) {
    return (...values: Parameters) => applyEdit(createEdit(...values));
  }

  return {
    setAnswer: bindEdit(setAnswer),
    setNotPossibleDraft: bindEdit(setNotPossibleDraft),
    setStockQuantity: bindEdit(setStockQuantity),
    removeStockLine: bindEdit(removeStockLine),
    setOrderQuantity: bindEdit(setOrderQuantity),
    addOrderLines: bindEdit(addOrderLines),
    removeOrderLine: bindEdit(removeOrderLine),
    addMedia: (file: CapturedFile, questionId?: string | null) =>
      addMedia(context, visitId, file, questionId),
    deleteMedia: (mediaId: string) => deleteMedia(context, visitId, mediaId),
  };
}

/** Returns stable functions that change an open visit, in call order. Each rejects with an AppError. */
export function useVisitEditor(visitId: string): VisitEditor {
  const context = useUserContext();
  const queryClient = useQueryClient();
  return useMemo(
    () => createVisitEditor(context, queryClient, visitId),
    [context, queryClient, visitId],
  );
}
