import { Button, Group } from '@mantine/core';
import { mdiBarcode, mdiMagnify, mdiPlus } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import { DataTable } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { FilterChips } from '../../components/FilterChips';
import { Icon } from '../../components/Icon';
import { Page } from '../../components/Page';
import { QueryBoundary } from '../../components/QueryBoundary';
import { SearchInput } from '../../components/SearchInput';
import { useFormatters } from '../../hooks/useFormatters';
import { useUrlParameters } from '../../hooks/useUrlParameters';
import { useUrlSort } from '../../hooks/useUrlSort';
import { ImportButton } from '../../imports/ImportButton';
import { ProductForm } from './ProductForm';
import { PRODUCT_CATEGORIES, useCatalogue } from './useCatalogue';
import { useProductColumns } from './useProductColumns';

export function CataloguePage() {
  const { t } = useTranslation('catalogue');
  const { formatNumber } = useFormatters();
  const [{ search = '', status, product: productId, create }, setParameters] = useUrlParameters();
  const category = PRODUCT_CATEGORIES.find((name) => name === status) ?? 'active';
  const [sort, setSort] = useUrlSort({
    key: category === 'shared' ? 'barcode' : 'name',
    direction: 'asc',
  });
  const { productsQuery, barcodeIndex, matchesByCategory } = useCatalogue(search);
  const columns = useProductColumns(barcodeIndex);
  const openProduct = productId
    ? productsQuery.data?.find(({ id }) => id === productId)
    : undefined;

  const createButton = (
    <Button
      leftSection={<Icon path={mdiPlus} size={18} />}
      onClick={() => setParameters({ create: '1' })}
    >
      {t('create')}
    </Button>
  );
  const actions = (
    <>
      <ImportButton kind="products" />
      {createButton}
    </>
  );

  return (
    <Page title={t('title')} actions={actions} isFullHeight>
      <Group justify="space-between" gap="sm">
        <FilterChips
          label={t('filter.label')}
          value={category}
          options={PRODUCT_CATEGORIES.map((value) => {
            const { length } = matchesByCategory[value];
            return { value, label: t(`filter.${value}`), count: length && formatNumber(length) };
          })}
          onChange={(value) => setParameters({ status: value })}
        />
        <SearchInput
          label={t('search')}
          value={search}
          onChange={(text) => setParameters({ search: text })}
        />
      </Group>
      <QueryBoundary query={productsQuery}>
        {(products) => (
          <DataTable
            key={`${category} ${search}`}
            label={t('title')}
            rows={matchesByCategory[category]}
            columns={columns}
            sort={sort}
            onSortChange={setSort}
            onRowClick={({ id }) => setParameters({ product: id })}
            emptyState={
              products.length === 0 ? (
                <EmptyState icon={mdiBarcode} message={t('empty')} action={createButton} />
              ) : (
                <EmptyState
                  icon={mdiMagnify}
                  tone="muted"
                  message={t(search ? 'noMatch' : `none.${category}`)}
                />
              )
            }
          />
        )}
      </QueryBoundary>
      {(openProduct || create) && (
        <ProductForm
          key={openProduct?.id}
          product={openProduct}
          barcodeIndex={barcodeIndex}
          onClose={() => setParameters({ product: null, create: null })}
        />
      )}
    </Page>
  );
}
