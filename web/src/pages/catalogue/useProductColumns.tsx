import { Group, Text } from '@mantine/core';
import type { Product } from '@shelfroute/core/records/product';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createActionsColumn } from '../../components/actionsColumn';
import type { Column } from '../../components/DataTable';
import { ToneLabel } from '../../components/ToneLabel';
import { TwoLineText } from '../../components/TwoLineText';
import { useFormatters } from '../../hooks/useFormatters';
import { useSession } from '../../hooks/useSession';
import { ProductMenu } from './ProductMenu';
import { type BarcodeIndex, findOtherProductsWithBarcode } from './sharedBarcodes';

export function useProductColumns(barcodeIndex: BarcodeIndex): Column<Product>[] {
  const { t } = useTranslation('catalogue');
  const { formatMoney } = useFormatters();
  const { currency } = useSession().organisation;

  return useMemo(
    () => [
      {
        key: 'name',
        header: t('field.name'),
        render: (product) => <TwoLineText primary={product.name} />,
        getSortValue: (product) => product.name,
      },
      {
        key: 'sku',
        header: t('field.sku'),
        width: '12%',
        render: (product) => product.sku,
        getSortValue: (product) => product.sku || null,
      },
      {
        key: 'barcode',
        header: t('field.barcode'),
        width: '20%',
        render: (product) => (
          <Group gap="xs" style={{ rowGap: 0 }}>
            <Text size="sm" className="tabular" truncate>
              {product.barcode}
            </Text>
            {product.active && findOtherProductsWithBarcode(barcodeIndex, product).length > 0 && (
              <ToneLabel tone="warning">{t('shared')}</ToneLabel>
            )}
          </Group>
        ),
        getSortValue: (product) => Number(product.barcode) || product.barcode || null,
      },
      {
        key: 'unit',
        header: t('field.unit'),
        width: 80,
        render: (product) => product.unit,
        getSortValue: (product) => product.unit || null,
      },
      {
        key: 'price',
        header: t('field.price', { currency }),
        width: 108,
        align: 'right',
        render: ({ price_cents }) =>
          price_cents === null ? (
            <ToneLabel tone="muted">{t('noPrice')}</ToneLabel>
          ) : (
            formatMoney(price_cents)
          ),
        getSortValue: (product) => product.price_cents,
      },
      createActionsColumn((product) => <ProductMenu product={product} />),
    ],
    [t, formatMoney, currency, barcodeIndex],
  );
}
