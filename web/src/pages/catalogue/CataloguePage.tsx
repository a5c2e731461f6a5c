import { Group } from '@mantine/core';
import { mdiBarcode } from '@mdi/js';
import type { Product } from '@shelfroute/core/records/product';
import { useTranslation } from 'react-i18next';

import { CategoryChips } from '../../components/CategoryChips';
import { CreateButton } from '../../components/CreateButton';
import { DataTable } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { NoMatchState } from '../../components/NoMatchState';
import { Page } from '../../components/Page';
import { QueryBoundary } from '../../components/QueryBoundary';
import { SearchFilter } from '../../components/SearchFilter';
import { useUrlParameters } from '../../hooks/useUrlParameters';
import { useUrlSort } from '../../hooks/useUrlSort';
import { ImportButton } from '../../imports/ImportButton';
import { ProductForm } from './ProductForm';
import { PRODUCT_CATEGORIES, useCatalogue } from './useCatalogue';
import { useProductColumns } from './useProductColumns';

export function CataloguePage() {
  const { t } = useTranslation('catalogue');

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

  const createButton = <CreateButton label={t('create')} />;
  const actions = (
    <>
      <ImportButton kind="products" />
      {createButton}
    </>
  );

  function renderEmptyState(products: Product[]) {
    if (products.length === 0)
      return <EmptyState icon={mdiBarcode} message={t('empty')} action={createButton} />;
    if (search) return <NoMatchState message={t('noMatch')} filterNames={['search']} />;
    return <EmptyState icon={mdiBarcode} message={t(`none.${category}`)} />;
  }

  return (
    <Page title={t('title')} actions={actions} isFullHeight>
      <Group justify="space-between" gap="sm">
        <CategoryChips
          label={t('filter.label')}
          categories={PRODUCT_CATEGORIES}
          value={category}
          getLabel={(value) => t(`filter.${value}`)}
          getCount={(value) => matchesByCategory[value].length}
        />
        <SearchFilter label={t('search')} width={268} />
      </Group>
      <QueryBoundary query={productsQuery} isFramed>
        {(products) => (
          <DataTable
            key={`${category} ${search}`}
            label={t('title')}
            rows={matchesByCategory[category]}
            columns={columns}
            sort={sort}
            onSortChange={setSort}
            onRowClick={({ id }) => setParameters({ product: id })}
            emptyState={renderEmptyState(products)}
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
