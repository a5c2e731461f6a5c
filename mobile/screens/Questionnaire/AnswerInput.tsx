import { MAX_TEXT_LENGTH } from '@shelfroute/core/records/fields';
import type { Question } from '@shelfroute/core/records/template';
import type { Answer } from '@shelfroute/core/records/visit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup, toggleValue } from '../../components/base/ChoiceGroup';
import { TextField } from '../../components/base/TextField';
import { PhotoField } from '../../components/media/PhotoField';
import { NumberAnswerField } from './NumberAnswerField';

/** An empty string is not an answer, whatever the question type. */
const NO_ANSWER = '';

interface Props {
  visitId: string;
  question: Question;
  answer: Answer | undefined;
  onChange: (answer: Answer) => void;
  onTypingChange: (isTyping: boolean) => void;
}

export function AnswerInput({
  visitId,
  question,
  answer = NO_ANSWER,
  onChange,
  onTypingChange,
}: Props) {
  const { t } = useTranslation(['visit', 'domain']);
  // The saved answer arrives one render late, which would move the caret of a text field.
  const [text, setText] = useState(String(answer));
  const { label } = question;
  const options = (question.options ?? []).map((option) => ({ value: option, label: option }));
  const toggleSingleChoice = (value: string | boolean) =>
    onChange(value === answer && !question.required ? NO_ANSWER : value);

  function handleChangeText(typedText: string) {
    setText(typedText);
    onChange(typedText);
  }

  switch (question.type) {
    case 'text':
      return (
        <TextField
          label={label}
          isLabelHidden
          multiline
          maxLength={MAX_TEXT_LENGTH}
          placeholder={t('questionnaire.textPlaceholder')}
          value={text}
          onChangeText={handleChangeText}
        />
      );
    case 'number':
      return (
        <NumberAnswerField
          question={question}
          text={text}
          onChangeText={handleChangeText}
          onTypingChange={onTypingChange}
        />
      );
    case 'yes_no':
      return (
        <ChoiceGroup
          label={label}
          options={[
            { value: true, label: t('domain:answer.yes') },
            { value: false, label: t('domain:answer.no') },
          ]}
          selectedValues={typeof answer === 'boolean' ? [answer] : []}
          onPress={toggleSingleChoice}
        />
      );
    case 'single_choice':
      return (
        <ChoiceGroup
          label={label}
          options={options}
          selectedValues={[String(answer)]}
          onPress={toggleSingleChoice}
        />
      );
    case 'multi_choice': {
      const selectedValues = Array.isArray(answer) ? answer : [];
      return (
        <ChoiceGroup
          isMultiple
          label={label}
          options={options}
          selectedValues={selectedValues}
          onPress={(value) => onChange(toggleValue(selectedValues, value))}
        />
      );
    }
    case 'photo':
      return <PhotoField target={{ visitId, questionId: question.id }} />;
  }
}
