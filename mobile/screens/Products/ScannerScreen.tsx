import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordScreen } from '../../components/base/RecordScreen';
import { useVisit } from '../../hooks/useVisits';
import type { ScreenProps } from '../../navigation/routes';
import type { LocalProduct } from '../../types/records';
import { ProductScanner } from './ProductScanner';
import { QuantityDialog } from './QuantityDialog';
import { SavedLineNotice } from './SavedLineNotice';

/** Asks for the quantity of each scanned product, then resumes scanning. */
export function ScannerScreen({ route, navigation }: ScreenProps<'Scanner'>) {
  const { t } = useTranslation(['visit', 'domain']);
  const { visitId, step } = route.params;
  const [product, setProduct] = useState<LocalProduct | null>(null);
  const [savedProduct, setSavedProduct] = useState<LocalProduct | null>(null);
  const title = t(`domain:step.${step}`);

  return (
    <RecordScreen title={title} query={useVisit(visitId)}>
      {({ visit }) => (
        <ProductScanner
          title={title}
          subtitle={t('products.productCount', { count: visit[`${step}_lines`].length })}
          isPaused={product !== null}
          notice={
            savedProduct && (
              <SavedLineNotice
                visit={visit}
                step={step}
                product={savedProduct}
                onEdit={() => setProduct(savedProduct)}
              />
            )
          }
          onProduct={setProduct}
          onClose={() => navigation.goBack()}
        >
          {product && (
            <QuantityDialog
              visit={visit}
              step={step}
              product={product}
              onSaved={() => setSavedProduct(product)}
              onClose={() => setProduct(null)}
            />
          )}
        </ProductScanner>
      )}
    </RecordScreen>
  );
}
