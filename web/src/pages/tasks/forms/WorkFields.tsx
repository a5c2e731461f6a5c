import { Checkbox, Group, Select, Textarea } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { MAX_TEXT_LENGTH } from '@shelfroute/core/records/fields';
import { TASK_STEPS } from '@shelfroute/core/records/task';
import { useTranslation } from 'react-i18next';

import { useTemplates } from '../../../directories/useTemplates';
import type { WorkValues } from './workValues';

export function WorkFields<Values extends WorkValues>({
  form,
}: {
  form: UseFormReturnType<Values>;
}) {
  const { t } = useTranslation(['tasks', 'domain']);
  const { steps, template_id: templateId } = form.getValues();
  const templates = useTemplates().data?.filter(
    ({ is_archived, template_id }) => !is_archived || template_id === templateId,
  );

  return (
    <>
      <Checkbox.Group label={t('field.steps')} {...form.getInputProps('steps')}>
        <Group gap="lg" my={4}>
          {TASK_STEPS.map((step) => (
            <Checkbox key={step} value={step} label={t(`domain:step.${step}`)} />
          ))}
        </Group>
      </Checkbox.Group>
      {steps.includes('questionnaire') && (
        <Select
          label={t('field.template')}
          placeholder={t('field.chooseTemplate')}
          searchable
          allowDeselect={false}
          nothingFoundMessage={t('field.noTemplates')}
          data={templates?.map(({ template_id, title }) => ({ value: template_id, label: title }))}
          {...form.getInputProps('template_id')}
        />
      )}
      <Textarea
        label={t('field.instructions')}
        placeholder={t('field.instructionsHint')}
        autosize
        minRows={2}
        maxRows={6}
        maxLength={MAX_TEXT_LENGTH}
        {...form.getInputProps('instructions')}
      />
    </>
  );
}
