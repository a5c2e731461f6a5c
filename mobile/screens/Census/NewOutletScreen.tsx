import { StackActions, useNavigation } from '@react-navigation/native';
import { hasCensusInput } from '@shelfroute/core/censusForm';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../components/base/Button';
import { Header } from '../../components/base/Header';
import { RecordScreen } from '../../components/base/RecordScreen';
import { Screen } from '../../components/base/Screen';
import { useSnackbar } from '../../components/base/Snackbar';
import { spacing } from '../../constants/theme';
import { useCensusDraft } from '../../hooks/useCensusDraft';
import { useDependencies } from '../../hooks/useDependencies';
import type { CensusDraft } from '../../types/records';
import { DiscardDraftButton } from './DiscardDraftButton';
import { DuplicateDialog } from './DuplicateDialog';
import { OutletFields } from './OutletFields';
import { PositionCard } from './PositionCard';
import { useNewOutletForm } from './useNewOutletForm';

function NewOutletForm({ draft }: { draft: CensusDraft }) {
  const { t } = useTranslation('census');
  const navigation = useNavigation();
  const { haptics } = useDependencies();
  const { showMessage } = useSnackbar();
  const scrollRef = useRef<ScrollView>(null);
  const form = useNewOutletForm(draft, (outletId) => {
    haptics.notify('success');
    showMessage('census:form.saved');
    navigation.dispatch(StackActions.replace('OutletHistory', { outletId }));
  });
  const hasInput = hasCensusInput(form.values);

  function handleSave() {
    if (form.submit()) return;
    showMessage('census:form.incomplete');
    scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={t('newOutlet')}
          subtitle={hasInput ? t('form.draftSaved') : undefined}
          trailing={hasInput && <DiscardDraftButton />}
        />
      }
      footer={
        <Button
          label={t(form.isLocating ? 'position.locating' : 'form.save')}
          isLoading={form.isLocating || form.isSaving}
          onPress={handleSave}
        />
      }
    >
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <PositionCard
          position={draft.position}
          isLocating={form.isLocating}
          onLocate={form.locate}
        />
        <OutletFields
          values={form.values}
          missingFields={form.missingFields}
          onChange={form.changeFields}
        />
      </ScrollView>
      <DuplicateDialog
        duplicates={form.duplicates}
        onSave={form.saveDespiteDuplicates}
        onDismiss={form.dismissDuplicates}
      />
    </Screen>
  );
}

export function NewOutletScreen() {
  const { t } = useTranslation('census');

  return (
    <RecordScreen title={t('newOutlet')} query={useCensusDraft()}>
      {(draft) => <NewOutletForm draft={draft} />}
    </RecordScreen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, gap: spacing.md },
});
