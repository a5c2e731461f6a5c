import type { DeviceMediaItem } from '@shelfroute/core/records/media';
import type { OrderLine } from '@shelfroute/core/records/order';
import type { StockLine } from '@shelfroute/core/records/stockCount';
import type { Template } from '@shelfroute/core/records/template';
import type { DeviceVisit } from '@shelfroute/core/records/visit';
import { useTranslation } from 'react-i18next';

import { Card } from '../base/Card';
import { SectionTitle } from '../base/SectionTitle';
import { MediaThumbnails } from '../media/MediaThumbnails';
import { AnswersSection } from './AnswersSection';
import { OrderSection, StockSection } from './LineSections';

interface Props {
  visit: Pick<DeviceVisit, 'outcome' | 'answers'>;
  template: Template | null;
  media: DeviceMediaItem[];
  stockLines: StockLine[];
  orderLines: OrderLine[];
}

/** The read-only answers, media, stock count and order of a finished visit. */
export function VisitSections({ visit, template, media, stockLines, orderLines }: Props) {
  const { t } = useTranslation('domain');
  const stepMedia = media.filter((item) => item.question_id === null);

  return (
    <>
      {template && visit.outcome === 'completed' && (
        <AnswersSection template={template} answers={visit.answers} media={media} />
      )}
      {stepMedia.length > 0 && (
        <>
          <SectionTitle>{t('step.media')}</SectionTitle>
          <Card>
            <MediaThumbnails items={stepMedia} />
          </Card>
        </>
      )}
      {stockLines.length > 0 && <StockSection lines={stockLines} />}
      {orderLines.length > 0 && <OrderSection lines={orderLines} />}
    </>
  );
}
