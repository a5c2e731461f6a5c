import { ScanFilter } from '@shelfroute/core/ScanFilter';
import { useRef, useState } from 'react';

import { useSnackbar } from '../components/base/Snackbar';
import type { LocalProduct } from '../types/records';
import { useDependencies } from './useDependencies';
import { useFindProductsByBarcode } from './useProducts';

type ScanState =
  | { type: 'scanning' }
  | { type: 'typing'; unknownBarcode?: string }
  | { type: 'unknown'; barcode: string }
  | { type: 'picking'; barcode: string; products: LocalProduct[] };

/** Resolves scanned and typed barcodes to one product each. */
export function useProductScan(isPaused: boolean, onProduct: (product: LocalProduct) => void) {
  const { haptics } = useDependencies();
  const { showError } = useSnackbar();
  const findProductsByBarcode = useFindProductsByBarcode();
  const [filter] = useState(() => new ScanFilter());
  const [state, setState] = useState<ScanState>({ type: 'scanning' });
  const isLookingUpRef = useRef(false);

  function selectProduct(product: LocalProduct) {
    setState({ type: 'scanning' });
    onProduct(product);
  }

  /** A typed barcode stays in its field, so that a wrong digit can be corrected. */
  function reportUnknownBarcode(barcode: string) {
    setState(({ type }) =>
      type === 'typing' ? { type, unknownBarcode: barcode } : { type: 'unknown', barcode },
    );
  }

  async function lookUpBarcode(barcode: string) {
    isLookingUpRef.current = true;
    try {
      const products = await findProductsByBarcode(barcode);
      const [firstProduct] = products;
      haptics.notify(firstProduct ? 'success' : 'error');
      if (!firstProduct) reportUnknownBarcode(barcode);
      else if (products.length === 1) selectProduct(firstProduct);
      else setState({ type: 'picking', barcode, products });
    } catch (error) {
      showError(error);
    } finally {
      isLookingUpRef.current = false;
    }
  }

  function handleDetection(barcode: string) {
    const hasDialog = isPaused || state.type === 'typing' || state.type === 'picking';
    if (filter.acceptDetection(barcode, performance.now(), hasDialog || isLookingUpRef.current)) {
      void lookUpBarcode(barcode);
    }
  }

  return {
    state,
    handleDetection,
    lookUpBarcode,
    selectProduct,
    startTyping: () => setState({ type: 'typing' }),
    resumeScanning: () => setState({ type: 'scanning' }),
  };
}
