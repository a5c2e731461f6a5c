import { getAnswerError } from '@shelfroute/core/questionnaire';
import type { Question } from '@shelfroute/core/records/template';
import type { Answer } from '@shelfroute/core/records/visit';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/base/Card';
import { FieldError } from '../../components/base/FieldError';
import { Text } from '../../components/base/Text';
import { colors } from '../../constants/theme';
import { AnswerInput } from './AnswerInput';

interface Props {
  visitId: string;
  question: Question;
  answer: Answer | undefined;
  /** Whether a missing required answer is an error yet. It becomes one when Finish is refused. */
  showsRequiredError: boolean;
  onAnswer: (questionId: string, answer: Answer) => void;
}

export const QuestionCard = memo(function QuestionCard({
  visitId,
  question,
  answer,
  showsRequiredError,
  onAnswer,
}: Props) {
  const { t } = useTranslation('visit');
  const [isTyping, setIsTyping] = useState(false);
  const error = getAnswerError(question, answer);
  // An unfinished number such as `-`, or the `1` of `15`, is not reported while it is being typed.
  const isErrorVisible =
    error === 'required' ? showsRequiredError : !isTyping || error === 'above_max';
  const visibleError = isErrorVisible ? error : null;

  return (
    <Card role="group" aria-label={question.label} style={visibleError && styles.invalid}>
      <Text variant="heading">
        {question.label}
        {question.required && (
          <Text variant="heading" color="error" aria-label={t('questionnaire.required')}>
            {'\u00A0*'}
          </Text>
        )}
      </Text>
      <AnswerInput
        visitId={visitId}
        question={question}
        answer={answer}
        onChange={(value) => onAnswer(question.id, value)}
        onTypingChange={setIsTyping}
      />
      {visibleError && (
        <FieldError
          message={t(`questionnaire.errors.${visibleError}`, {
            min: question.min,
            max: question.max,
          })}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  invalid: { borderColor: colors.error },
});
