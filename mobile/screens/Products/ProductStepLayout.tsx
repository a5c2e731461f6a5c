import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Header } from '../../components/base/Header';
import { IconButton } from '../../components/base/IconButton';
import { Screen } from '../../components/base/Screen';
import { SearchField } from '../../components/base/SearchField';
import { CatalogueProgress } from '../../components/CatalogueProgress';
import { spacing } from '../../constants/theme';
import { useCatalogueProblems } from '../../hooks/useProducts';
import type { LineProduct } from '../../services/visits/visitEdits';
import type { LocalVisit, ProductStep } from '../../types/records';
import { CatalogueProblemState } from './CatalogueProblemState';
import { QuantityDialog } from './QuantityDialog';
import { SearchResults } from './SearchResults';

interface Props {
  visit: LocalVisit;
  step: ProductStep;
  footer: ReactNode;
  /** Renders the visit's lines, which search results replace. `editProduct` opens the dialog. */
  children: (editProduct: (product: LineProduct) => void) => ReactNode;
}

/** The frame of the Stock check and Order screens: search, scan and the quantity dialog. */
export function ProductStepLayout({ visit, step, footer, children }: Props) {
  const { t } = useTranslation(['visit', 'domain']);
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const [editedProduct, setEditedProduct] = useState<LineProduct | null>(null);
  const isSearching = searchText.trim() !== '';
  const problem = useCatalogueProblems()[step];
  const header = <Header title={t(`domain:step.${step}`)} subtitle={visit.outlet_name} />;

  if (problem && visit[`${step}_lines`].length === 0) {
    return (
      <Screen header={header}>
        <CatalogueProgress />
        <CatalogueProblemState visitId={visit.id} problem={problem} />
      </Screen>
    );
  }

  return (
    <Screen isScrollable={false} header={header} footer={!isSearching && footer}>
      <View style={styles.toolbar}>
        <View style={styles.searchRow}>
          <View style={styles.search}>
            <SearchField
              label={t('products.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
          </View>
          <IconButton
            icon="barcode-scan"
            color="inverse"
            background="primary"
            label={t('products.scan')}
            onPress={() => navigation.navigate('Scanner', { visitId: visit.id, step })}
          />
        </View>
        <CatalogueProgress />
      </View>
      {isSearching ? (
        <SearchResults
          visit={visit}
          step={step}
          searchText={searchText.trim()}
          onSelect={setEditedProduct}
        />
      ) : (
        children(setEditedProduct)
      )}
      {editedProduct && (
        <QuantityDialog
          visit={visit}
          step={step}
          product={editedProduct}
          onSaved={() => setSearchText('')}
          onClose={() => setEditedProduct(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.md },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: { flex: 1 },
});
