import { Group, Select } from '@mantine/core';
import type { Question } from '@shelfroute/core/records/template';
import { getConditionValues } from '@shelfroute/core/templateValidation';
import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useAnswerLabel } from './useAnswerLabel';

const NO_CONDITION = '*';

interface ConditionFieldsProps {
  condition: Question['condition'];
  earlierQuestions: Question[];
  error: string | undefined;
  onChange: (condition: Question['condition']) => void;
}

function listValues(question: Question | undefined): (boolean | string)[] {
  return question ? uniq(getConditionValues(question)).filter((value) => value !== '') : [];
}

export function ConditionFields({
  condition,
  earlierQuestions,
  error,
  onChange,
}: ConditionFieldsProps) {
  const { t } = useTranslation('templates');
  const getAnswerLabel = useAnswerLabel();
  const findQuestion = (id?: string | null) =>
    earlierQuestions.find((question) => question.id === id);
  const sourceOptions = earlierQuestions.flatMap((question, index) =>
    listValues(question).length > 0
      ? [{ value: question.id, label: `${index + 1}. ${question.label}` }]
      : [],
  );
  const values = listValues(findQuestion(condition?.question_id));
  const hasValidSource = values.length > 0;

  function changeSource(questionId: string | null) {
    const [value] = listValues(findQuestion(questionId));
    onChange(questionId && value !== undefined ? { question_id: questionId, value } : undefined);
  }

  if (sourceOptions.length === 0 && !condition) return null;
  return (
    <Group align="flex-start" grow>
      <Select
        label={t('question.showWhen')}
        data={[{ value: NO_CONDITION, label: t('question.always') }, ...sourceOptions]}
        value={condition && !hasValidSource ? null : (condition?.question_id ?? NO_CONDITION)}
        error={!hasValidSource && error}
        allowDeselect={false}
        onChange={changeSource}
      />
      {condition && hasValidSource && (
        <Select
          label={t('question.answerIs')}
          data={values.map((value) => ({ value: String(value), label: getAnswerLabel(value) }))}
          value={values.includes(condition.value) ? String(condition.value) : null}
          error={error}
          allowDeselect={false}
          onChange={(text) =>
            onChange({ ...condition, value: values.find((value) => String(value) === text) ?? '' })
          }
        />
      )}
    </Group>
  );
}
