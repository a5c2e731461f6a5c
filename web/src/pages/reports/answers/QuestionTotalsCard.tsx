import { Anchor, Group, Progress, SimpleGrid, Stack, Text } from '@mantine/core';
import { round } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { SectionCard } from '../../../components/SectionCard';
import { ToneLabel } from '../../../components/ToneLabel';
import { useFormatters } from '../../../hooks/useFormatters';
import { useUrlParameters } from '../../../hooks/useUrlParameters';
import { useAnswerLabel } from '../../templates/useAnswerLabel';
import type { QuestionTotals } from './answerRows';

/** The URL parameters of the view that shows the answers which have no totals. */
const PARAMETERS_BY_TYPE = { text: { view: 'visits' }, photo: { report: 'photos' } };

function AnswersLink({ type }: { type: keyof typeof PARAMETERS_BY_TYPE }) {
  const { t } = useTranslation('reports');
  const [, setParameters] = useUrlParameters();
  return (
    <Anchor
      component="button"
      size="sm"
      fw={500}
      w="fit-content"
      onClick={() => setParameters(PARAMETERS_BY_TYPE[type])}
    >
      {t(`answers.open.${type}`)}
    </Anchor>
  );
}

interface QuestionTotalsCardProps {
  totals: QuestionTotals;
  /** The number of template versions in the report. */
  versionCount: number;
}

export function QuestionTotalsCard({ totals, versionCount }: QuestionTotalsCardProps) {
  const { t } = useTranslation('reports');
  const { formatNumber } = useFormatters();
  const getAnswerLabel = useAnswerLabel();
  const { question, answeredCount, choices, numbers } = totals;
  const versionLabel = question.versions.length < versionCount && (
    <ToneLabel tone="muted">
      {t('answers.versions', { versions: question.versions.join(', ') })}
    </ToneLabel>
  );

  return (
    <SectionCard title={question.label} aside={versionLabel}>
      <Stack gap="sm">
        <Text size="xs" c="dimmed" mt={-8}>
          {t('answers.answered', { count: answeredCount, total: formatNumber(answeredCount) })}
        </Text>
        {choices.map(({ value, count, share }) => (
          <Stack key={String(value)} gap={4}>
            <Group gap="xs" wrap="nowrap" align="baseline">
              <Text size="sm" flex={1} miw={0} style={{ overflowWrap: 'anywhere' }}>
                {getAnswerLabel(value)}
              </Text>
              <Text size="sm" fw={600} className="tabular">
                {formatNumber(count)}
              </Text>
              <Text size="xs" c="dimmed" w={40} ta="right" className="tabular">
                {Math.round(share * 100)}%
              </Text>
            </Group>
            <Progress aria-hidden size={6} value={share * 100} />
          </Stack>
        ))}
        {numbers && (
          <SimpleGrid cols={3}>
            {(['average', 'min', 'max'] as const).map((name) => (
              <div key={name}>
                <Text size="xs" c="dimmed">
                  {t(`answers.${name}`)}
                </Text>
                <Text size="lg" fw={700} className="tabular" style={{ overflowWrap: 'anywhere' }}>
                  {formatNumber(round(numbers[name], 2))}
                </Text>
              </div>
            ))}
          </SimpleGrid>
        )}
        {answeredCount > 0 && (question.type === 'text' || question.type === 'photo') && (
          <AnswersLink type={question.type} />
        )}
      </Stack>
    </SectionCard>
  );
}
