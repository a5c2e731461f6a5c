import type { DeviceVisit, ReviewStatus } from '@shelfroute/core/records/visit';
import { statusTones } from '@shelfroute/core/theme';
import { useTranslation } from 'react-i18next';

import { Banner } from '../base/Banner';

interface Props {
  visit: Pick<DeviceVisit, 'outcome' | 'not_possible_reason' | 'not_possible_comment'>;
  status: ReviewStatus;
  reviewComment: string | null;
}

/** The manager's comment, and the reason that a visit was not possible. */
export function VisitNotices({ visit, status, reviewComment }: Props) {
  const { t } = useTranslation(['review', 'domain']);
  const reason = t(`domain:notPossibleReason.${visit.not_possible_reason ?? 'other'}`);

  return (
    <>
      {reviewComment ? (
        <Banner
          tone={statusTones[status]}
          icon="comment-text-outline"
          title={t('report.managerComment')}
          message={reviewComment}
        />
      ) : null}
      {visit.outcome === 'not_possible' && (
        <Banner
          tone="muted"
          icon="store-off-outline"
          title={t('report.notPossible')}
          message={[reason, visit.not_possible_comment].filter(Boolean).join('. ')}
        />
      )}
    </>
  );
}
