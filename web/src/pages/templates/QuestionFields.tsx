import { Group, NumberInput, Select, Stack, Switch, TextInput } from '@mantine/core';
import { type Question, QUESTION_TYPES } from '@shelfroute/core/records/template';
import { useTranslation } from 'react-i18next';

import { ConditionFields } from './ConditionFields';
import { OptionFields } from './OptionFields';
import { changeQuestionType, renameOption } from './questionEdits';

export interface QuestionEditProps {
  question: Question;
  index: number;
  questions: Question[];
  /** Messages by form path, such as `questions.2.label`. */
  errors: Record<string, string>;
  onChange: (questions: Question[]) => void;
}

export function QuestionFields({
  question,
  index,
  questions,
  errors,
  onChange,
}: QuestionEditProps) {
  const { t } = useTranslation('templates');
  const getError = (field: keyof Question) => errors[`questions.${index}.${field}`];
  const updateQuestion = (changes: Partial<Question>) =>
    onChange(questions.with(index, { ...question, ...changes }));

  return (
    <Stack gap="md" px="lg" pb="lg">
      <Group align="flex-start">
        <TextInput
          flex={3}
          miw={240}
          label={t('question.label')}
          value={question.label}
          error={getError('label')}
          autoFocus={question.label === ''}
          onChange={(event) => updateQuestion({ label: event.currentTarget.value })}
        />
        <Select
          flex={1}
          miw={180}
          label={t('question.type')}
          data={QUESTION_TYPES.map((type) => ({ value: type, label: t(`type.${type}`) }))}
          value={question.type}
          allowDeselect={false}
          onChange={(type) =>
            type && onChange(questions.with(index, changeQuestionType(question, type)))
          }
        />
      </Group>
      {question.options && (
        <OptionFields
          options={question.options}
          error={getError('options')}
          onRename={(optionIndex, text) =>
            onChange(renameOption(questions, question, optionIndex, text))
          }
          onChange={(options) => updateQuestion({ options })}
        />
      )}
      {question.type === 'number' && (
        <Group align="flex-start" grow>
          {(['min', 'max'] as const).map((bound) => (
            <NumberInput
              key={bound}
              label={t(`question.${bound}`)}
              placeholder={t('question.noLimit')}
              defaultValue={question[bound]}
              error={getError(bound)}
              hideControls
              onValueChange={({ floatValue }) => updateQuestion({ [bound]: floatValue })}
            />
          ))}
        </Group>
      )}
      <ConditionFields
        condition={question.condition}
        earlierQuestions={questions.slice(0, index)}
        error={getError('condition')}
        onChange={(condition) => updateQuestion({ condition })}
      />
      <Switch
        label={t('question.required')}
        checked={question.required}
        onChange={(event) => updateQuestion({ required: event.currentTarget.checked })}
      />
    </Stack>
  );
}
