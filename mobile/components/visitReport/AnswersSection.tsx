import { getVisibleQuestions, isAnswered } from '@shelfroute/core/questionnaire';
import type { Question, Template } from '@shelfroute/core/records/template';
import type { Answer, Answers } from '@shelfroute/core/records/visit';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import type { ViewableMedia } from '../../types/media';
import { ListCard } from '../base/Card';
import { DetailRow } from '../base/DetailRow';
import { SectionTitle } from '../base/SectionTitle';
import { MediaThumbnails } from '../media/MediaThumbnails';

interface AnswerRowProps {
  question: Question;
  answer: Answer | undefined;
  media: ViewableMedia[];
}

function AnswerRow({ question: { label, type }, answer, media }: AnswerRowProps) {
  const { t } = useTranslation(['review', 'domain']);
  const { formatNumber } = useFormatters();

  if (!isAnswered(answer))
    return <DetailRow label={label} value={t('domain:answer.none')} isMuted />;
  if (typeof answer === 'boolean')
    return <DetailRow label={label} value={t(answer ? 'domain:answer.yes' : 'domain:answer.no')} />;
  if (typeof answer === 'number') return <DetailRow label={label} value={formatNumber(answer)} />;

  const values = [answer].flat();
  if (type !== 'photo') return <DetailRow label={label} value={values.join(', ')} />;
  const photos = media.filter(({ id }) => values.includes(id));
  if (photos.length === 0) return <DetailRow label={label} value={t('report.arriving')} isMuted />;
  return (
    <DetailRow label={label}>
      <MediaThumbnails items={photos} />
    </DetailRow>
  );
}

interface Props {
  template: Template;
  answers: Answers;
  media: ViewableMedia[];
}

export function AnswersSection({ template, answers, media }: Props) {
  return (
    <>
      <SectionTitle>{template.title}</SectionTitle>
      <ListCard>
        {getVisibleQuestions(template.questions, answers).map((question) => (
          <AnswerRow
            key={question.id}
            question={question}
            answer={answers[question.id]}
            media={media}
          />
        ))}
      </ListCard>
    </>
  );
}
