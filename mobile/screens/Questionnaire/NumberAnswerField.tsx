import type { Question } from '@shelfroute/core/records/template';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/base/IconButton';
import { TextField } from '../../components/base/TextField';

const MAX_NUMBER_LENGTH = 20;

interface Props {
  question: Question;
  text: string;
  onChangeText: (text: string) => void;
  onTypingChange: (isTyping: boolean) => void;
}

export function NumberAnswerField({ question, text, onChangeText, onTypingChange }: Props) {
  const { t } = useTranslation('visit');
  const { label, min, max } = question;
  // The decimal keypad of iOS has no minus key.
  const hasSignButton = text !== '' && (min === undefined || min < 0);

  function getPlaceholder() {
    if (min !== undefined && max !== undefined) return t('questionnaire.range', { min, max });
    if (min !== undefined) return t('questionnaire.minimum', { min });
    if (max !== undefined) return t('questionnaire.maximum', { max });
    return t('questionnaire.numberPlaceholder');
  }

  return (
    <TextField
      label={label}
      isLabelHidden
      inputMode="decimal"
      maxLength={MAX_NUMBER_LENGTH}
      placeholder={getPlaceholder()}
      value={text}
      onChangeText={onChangeText}
      onFocus={() => onTypingChange(true)}
      onBlur={() => onTypingChange(false)}
      trailing={
        hasSignButton && (
          <IconButton
            icon="plus-minus-variant"
            color="muted"
            label={t('questionnaire.changeSign')}
            onPress={() => onChangeText(text.startsWith('-') ? text.slice(1) : `-${text}`)}
          />
        )
      }
    />
  );
}
