import {
  type CensusFields,
  hasCensusInput,
  listMissingFields,
  toOutletDetails,
} from '@shelfroute/core/censusForm';
import type { OutletDetails } from '@shelfroute/core/records/outlet';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';

import { useSnackbar } from '../../components/base/Snackbar';
import { useCensusDraftEditor, useLocateCensusDraft } from '../../hooks/useCensusDraft';
import { useFindDuplicates, useSaveCensusOutlet } from '../../hooks/useOutlets';
import type { CensusDraft } from '../../types/records';

function getFields({ name, type, address, contact_name, notes }: CensusDraft): CensusFields {
  return { name, type, address, contact_name, notes };
}

/** The fields are state, stored on each change. The photo and the position come from `draft`. */
export function useNewOutletForm(draft: CensusDraft, onSaved: (outletId: string) => void) {
  const { showError } = useSnackbar();
  const { saveFields } = useCensusDraftEditor();
  const { mutate: locate, isPending, isIdle } = useLocateCensusDraft();
  const duplicateSearch = useMutation({ mutationFn: useFindDuplicates() });
  const saveOutlet = useSaveCensusOutlet();
  const [fields, setFields] = useState(() => getFields(draft));
  const [isNewDraft] = useState(() => !hasCensusInput(draft));
  const [showsErrors, setShowsErrors] = useState(false);
  const values = { ...draft, ...fields };

  const locateOutlet = () => locate(undefined, { onError: showError });
  const locateNewDraft = useEffectEvent(locateOutlet);

  // A resumed draft keeps its position, because the worker may have left the outlet since.
  useEffect(() => {
    if (isNewDraft) locateNewDraft();
  }, [isNewDraft]);

  function changeFields(changes: Partial<CensusFields>) {
    const changedFields = { ...fields, ...changes };
    setFields(changedFields);
    saveFields(changedFields).catch(showError);
  }

  function saveDetails(details: OutletDetails) {
    duplicateSearch.reset();
    saveOutlet.mutate(details, { onSuccess: onSaved, onError: showError });
  }

  /** Returns false when a required field is empty. Possible duplicates postpone the save. */
  function submit(): boolean {
    const details = toOutletDetails(values);
    setShowsErrors(!details);
    Keyboard.dismiss();
    if (!details) return false;
    duplicateSearch.mutate(details, {
      onSuccess: (duplicates) => duplicates.length === 0 && saveDetails(details),
      onError: showError,
    });
    return true;
  }

  function saveDespiteDuplicates() {
    const details = toOutletDetails(values);
    if (details) saveDetails(details);
  }

  return {
    values,
    missingFields: showsErrors ? listMissingFields(values) : [],
    duplicates: duplicateSearch.data ?? [],
    isLocating: isPending || (isNewDraft && isIdle),
    isSaving: duplicateSearch.isPending || saveOutlet.isPending,
    changeFields,
    locate: locateOutlet,
    submit,
    saveDespiteDuplicates,
    dismissDuplicates: duplicateSearch.reset,
  };
}
