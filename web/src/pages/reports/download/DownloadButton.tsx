import { Button, Modal, Progress, Stack, Text } from '@mantine/core';
import { mdiTrayArrowDown } from '@mdi/js';
import type { DayRange } from '@shelfroute/core/days';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../../components/Icon';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ReportProgress } from '../fetchReportRows';
import type { ReportSheet } from './sheet';
import { useDownload } from './useDownload';

function DownloadProgress({ doneCount, totalCount }: ReportProgress) {
  const { t } = useTranslation('reports');
  const { formatNumber } = useFormatters();
  const isWriting = doneCount === totalCount;
  const label = t(isWriting ? 'download.writing' : 'download.progress', {
    done: formatNumber(doneCount),
    total: formatNumber(totalCount),
  });
  return (
    <Stack gap="xs">
      <Text size="sm" className="tabular">
        {label}
      </Text>
      <Progress aria-label={label} value={(100 * doneCount) / totalCount} animated={isWriting} />
    </Stack>
  );
}

interface DownloadButtonProps {
  /** With `range`, names the file. */
  title: string;
  range: DayRange;
  createSheets: () => ReportSheet[];
  isDisabled: boolean;
}

export function DownloadButton({ title, range, createSheets, isDisabled }: DownloadButtonProps) {
  const { t } = useTranslation(['reports', 'common']);
  const { progress, startDownload, cancelDownload } = useDownload();
  return (
    <>
      <Button
        leftSection={<Icon path={mdiTrayArrowDown} size={18} />}
        disabled={isDisabled}
        onClick={() =>
          void startDownload(createSheets(), `${title} ${range.from} – ${range.to}.xlsx`)
        }
      >
        {t('download.action')}
      </Button>
      <Modal
        opened={progress !== null}
        onClose={cancelDownload}
        title={t('download.title')}
        closeOnClickOutside={false}
        withCloseButton={false}
      >
        <Stack>
          {progress && <DownloadProgress {...progress} />}
          <Button variant="default" ml="auto" onClick={cancelDownload}>
            {t('common:action.cancel')}
          </Button>
        </Stack>
      </Modal>
    </>
  );
}
