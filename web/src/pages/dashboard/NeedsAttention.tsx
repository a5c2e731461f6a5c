import { mdiCheckAll } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { SectionCard } from '../../components/SectionCard';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useSession } from '../../hooks/useSession';
import { AttentionRows } from './AttentionRows';
import { fetchAttentionCounts } from './fetchAttentionCounts';

export function NeedsAttention({ region }: { region: string | null }) {
  const { t } = useTranslation('dashboard');
  const session = useSession();
  const { user, organisation } = session;
  const scope = {
    region,
    includesFailedExports: user.role === 'admin',
    includesUnassignedOutlets: user.region === null && organisation.regions.length > 0,
  };
  const countsQuery = useQuery({
    queryKey: ['attention', scope],
    queryFn: () => fetchAttentionCounts(session, scope),
    staleTime: 0,
    refetchOnWindowFocus: true,
  });

  return (
    <SectionCard title={t('attention.title')} isFlush h="100%">
      <QueryBoundary query={countsQuery} skeleton={<SkeletonRows rowCount={4} />}>
        {(counts) =>
          Object.values(counts).some(Boolean) ? (
            <AttentionRows counts={counts} region={region} />
          ) : (
            <EmptyState icon={mdiCheckAll} tone="success" message={t('attention.none')} />
          )
        }
      </QueryBoundary>
    </SectionCard>
  );
}
