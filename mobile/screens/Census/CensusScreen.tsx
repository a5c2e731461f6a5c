import { useNavigation } from '@react-navigation/native';
import { hasCensusInput } from '@shelfroute/core/censusForm';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/base/Button';
import { Chips } from '../../components/base/Chips';
import { TabHeader } from '../../components/base/Header';
import { Screen } from '../../components/base/Screen';
import { spacing } from '../../constants/theme';
import { useCensusDraft } from '../../hooks/useCensusDraft';
import { usePermission } from '../../hooks/usePermission';
import { NearbyOutlets } from './NearbyOutlets';
import { OwnOutlets } from './OwnOutlets';

const VIEWS = ['nearby', 'own'] as const;

export function CensusScreen() {
  const { t } = useTranslation(['census', 'common']);
  const navigation = useNavigation();
  const permission = usePermission('location');
  const { data: draft } = useCensusDraft();
  const [view, setView] = useState<(typeof VIEWS)[number]>('nearby');
  const hasDraft = draft !== undefined && hasCensusInput(draft);

  async function openForm() {
    if (permission.state === 'undetermined') await permission.request();
    navigation.navigate('NewOutlet');
  }

  return (
    <Screen
      isScrollable={false}
      header={<TabHeader title={t('common:tabs.Census')} subtitle={t('subtitle')} />}
      footer={
        <Button
          label={t(hasDraft ? 'continueDraft' : 'newOutlet')}
          icon={hasDraft ? 'pencil-outline' : 'plus'}
          isDisabled={permission.state === 'denied' && !hasDraft}
          onPress={openForm}
        />
      }
    >
      <View style={styles.views}>
        <Chips
          label={t('view.label')}
          options={VIEWS.map((value) => ({ value, label: t(`view.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      {view === 'nearby' ? <NearbyOutlets /> : <OwnOutlets />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { padding: spacing.lg, paddingBottom: spacing.md },
});
