import { Box, Paper, Stack, Text } from '@mantine/core';
import { getVisibleQuestions } from '@shelfroute/core/questionnaire';
import type { Question, Template } from '@shelfroute/core/records/template';
import type { Answer, Answers } from '@shelfroute/core/records/visit';
import { colors } from '@shelfroute/core/theme';
import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import classes from './PhonePreview.module.css';
import { PreviewAnswerInput } from './PreviewAnswerInput';

interface PreviewQuestionProps {
  question: Question;
  answer: Answer | undefined;
  onAnswer: (questionId: string, answer: Answer) => void;
}

const PreviewQuestion = memo(function PreviewQuestion({
  question,
  answer,
  onAnswer,
}: PreviewQuestionProps) {
  const { t } = useTranslation('templates');
  return (
    <Paper withBorder p="md">
      <Text size="sm" fw={600} mb="sm">
        {question.label || t('question.untitled')}
        {question.required && (
          <Text span inherit c="error">
            &nbsp;*
          </Text>
        )}
      </Text>
      <PreviewAnswerInput
        question={question}
        answer={answer}
        onChange={(value) => onAnswer(question.id, value)}
      />
    </Paper>
  );
});

/** A questionnaire at the size of a phone. It can be answered, to try its conditions and bounds. */
export function PhonePreview({ title, questions }: Pick<Template, 'title' | 'questions'>) {
  const { t } = useTranslation('templates');
  const [answers, setAnswers] = useState<Answers>({});
  const setAnswer = useCallback(
    (questionId: string, answer: Answer) =>
      setAnswers((previous) => ({ ...previous, [questionId]: answer })),
    [],
  );

  return (
    <Box
      component="section"
      aria-label={t('preview.title')}
      className={classes.frame}
      bg={colors.background}
      bd={`8px solid ${colors.navy}`}
    >
      <Text fw={700} p="lg" bg={colors.surface} flex="none" truncate>
        {title || t('untitled')}
      </Text>
      <Stack gap="sm" p="md" className={classes.content} tabIndex={0}>
        {getVisibleQuestions(questions, answers).map((question) => (
          <PreviewQuestion
            key={question.id}
            question={question}
            answer={answers[question.id]}
            onAnswer={setAnswer}
          />
        ))}
        <Text size="xs" c="dimmed" ta="center" p="sm">
          {t(questions.length === 0 ? 'preview.empty' : 'preview.hint')}
        </Text>
      </Stack>
    </Box>
  );
}
