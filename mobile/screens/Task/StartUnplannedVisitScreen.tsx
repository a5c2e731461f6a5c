import { TASK_STEPS, type TaskStep } from '@shelfroute/core/records/task';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { ChoiceGroup, toggleValue } from '../../components/base/ChoiceGroup';
import { FieldError } from '../../components/base/FieldError';
import { Header } from '../../components/base/Header';
import { RecordScreen } from '../../components/base/RecordScreen';
import { Screen } from '../../components/base/Screen';
import { Text } from '../../components/base/Text';
import { STEP_ICONS } from '../../constants/icons';
import { useOutlet } from '../../hooks/useOutlets';
import { useCatalogueProblems } from '../../hooks/useProducts';
import { useTemplates } from '../../hooks/useTasks';
import type { ScreenProps } from '../../navigation/routes';
import { LocationNotice } from './LocationNotice';
import { useVisitStarter } from './useVisitStarter';

export function StartUnplannedVisitScreen({
  route,
  navigation,
}: ScreenProps<'StartUnplannedVisit'>) {
  const { t } = useTranslation(['task', 'domain']);
  const { outletId } = route.params;
  const outletQuery = useOutlet(outletId);
  const { data: templates = [] } = useTemplates();
  const catalogueProblems = useCatalogueProblems();
  const { start, isStarting, isBlocked } = useVisitStarter();
  const [selectedSteps, setSelectedSteps] = useState<TaskStep[]>(['media']);
  const [selectedTemplateId, setSelectedTemplateId] = useState<string | null>(null);

  const offeredSteps = TASK_STEPS.filter((step) =>
    step === 'questionnaire' ? templates.length > 0 : !catalogueProblems[step],
  );
  const steps = offeredSteps.filter((step) => selectedSteps.includes(step));
  const templateId = steps.includes('questionnaire')
    ? (selectedTemplateId ?? templates[0]?.template_id ?? null)
    : null;

  const footer = (
    <>
      <LocationNotice />
      <Button
        label={isStarting ? t('locating') : t('start')}
        icon="map-marker-check-outline"
        isDisabled={isBlocked || steps.length === 0}
        isLoading={isStarting}
        onPress={() =>
          void start({ outletId, steps, templateId }, (visitId) =>
            navigation.replace('Visit', { visitId }),
          )
        }
      />
    </>
  );

  return (
    <RecordScreen title={t('unplanned.title')} query={outletQuery}>
      {(outlet) => (
        <Screen
          header={<Header title={t('unplanned.title')} subtitle={outlet.name} />}
          footer={footer}
        >
          <Card>
            <Text variant="heading">{t('unplanned.steps')}</Text>
            <ChoiceGroup
              isMultiple
              label={t('unplanned.steps')}
              options={offeredSteps.map((step) => ({
                value: step,
                label: t(`domain:step.${step}`),
                icon: STEP_ICONS[step],
              }))}
              selectedValues={steps}
              onPress={(step) => setSelectedSteps(toggleValue(steps, step))}
            />
            {steps.length === 0 && <FieldError message={t('unplanned.noSteps')} />}
          </Card>
          {templateId && (
            <Card>
              <Text variant="heading">{t('unplanned.template')}</Text>
              <ChoiceGroup
                label={t('unplanned.template')}
                options={templates.map(({ template_id, title }) => ({
                  value: template_id,
                  label: title,
                }))}
                selectedValues={[templateId]}
                onPress={setSelectedTemplateId}
              />
            </Card>
          )}
        </Screen>
      )}
    </RecordScreen>
  );
}
