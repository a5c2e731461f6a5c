import { useMemo } from 'react';

import { useSnackbar } from '../../components/base/Snackbar';
import { useVisitEditor } from '../../hooks/useVisitEditor';
import { getProductId, type LineProduct } from '../../services/visits/visitEdits';
import type { ProductStep } from '../../types/records';

/** Returns functions that change the lines of `step` and show the error if saving fails. */
export function useLineEditor(visitId: string, step: ProductStep) {
  const editor = useVisitEditor(visitId);
  const { showError } = useSnackbar();

  return useMemo(() => {
    const setQuantity = step === 'stock' ? editor.setStockQuantity : editor.setOrderQuantity;
    const removeLine = step === 'stock' ? editor.removeStockLine : editor.removeOrderLine;
    return {
      setQuantity: (product: LineProduct, quantity: number) =>
        void setQuantity(product, quantity).catch(showError),
      removeLine: (product: LineProduct) => void removeLine(getProductId(product)).catch(showError),
    };
  }, [editor, showError, step]);
}
