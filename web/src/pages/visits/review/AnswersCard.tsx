import { Text } from '@mantine/core';
import { getVisibleQuestions, isAnswered } from '@shelfroute/core/questionnaire';
import type { MediaItem } from '@shelfroute/core/records/media';
import type { Question, Template } from '@shelfroute/core/records/template';
import type { Answer, Answers } from '@shelfroute/core/records/visit';
import { useTranslation } from 'react-i18next';

import { MediaGrid } from '../../../components/media/MediaGrid';
import { SectionCard } from '../../../components/SectionCard';
import { useFormatters } from '../../../hooks/useFormatters';
import classes from './Review.module.css';

/** A longer answer goes under its question instead of beside it. */
const MAX_INLINE_ANSWER_LENGTH = 32;

interface AnswerRowProps {
  question: Question;
  answer: Answer | undefined;
  mediaItems: readonly MediaItem[];
}

function AnswerRow({ question, answer, mediaItems }: AnswerRowProps) {
  const { t } = useTranslation(['visits', 'domain']);
  const { formatNumber } = useFormatters();
  const photos = mediaItems.filter(({ id }) => Array.isArray(answer) && answer.includes(id));

  function formatAnswer(): string {
    if (!isAnswered(answer)) return t('domain:answer.none');
    if (typeof answer === 'boolean') return t(answer ? 'domain:answer.yes' : 'domain:answer.no');
    if (typeof answer === 'number') return formatNumber(answer);
    return question.type === 'photo' ? t('media.arriving') : [answer].flat().join(', ');
  }

  const text = formatAnswer();
  const isStacked = photos.length > 0 || text.length > MAX_INLINE_ANSWER_LENGTH;
  return (
    <div className={classes.row} data-stacked={isStacked || undefined}>
      <Text component="dt" size="sm" c="dimmed">
        {question.label}
      </Text>
      <dd className={classes.userText}>
        {photos.length > 0 ? (
          <MediaGrid
            items={photos.map((photo) => ({ ...photo, caption: question.label }))}
            minTileWidth={80}
          />
        ) : (
          <Text span inherit {...(isAnswered(answer) ? {} : { c: 'dimmed', fw: 400 })}>
            {text}
          </Text>
        )}
      </dd>
    </div>
  );
}

interface AnswersCardProps {
  template: Template;
  answers: Answers;
  mediaItems: readonly MediaItem[];
}

export function AnswersCard({ template, answers, mediaItems }: AnswersCardProps) {
  const { t } = useTranslation('visits');
  const title = (
    <>
      {template.title}{' '}
      <Text span size="xs" c="dimmed">
        {t('review.version', { version: template.version })}
      </Text>
    </>
  );
  return (
    <SectionCard title={title} isFlush>
      <dl className={classes.rows} tabIndex={0}>
        {getVisibleQuestions(template.questions, answers).map((question) => (
          <AnswerRow
            key={question.id}
            question={question}
            answer={answers[question.id]}
            mediaItems={mediaItems}
          />
        ))}
      </dl>
    </SectionCard>
  );
}
