import { notifications } from '@mantine/notifications';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../hooks/useFormatters';
import { useSession } from '../../../hooks/useSession';
import { notifyError, notifySuccess } from '../../../notifications';
import { saveFile } from '../../../saveFile';
import type { ReportProgress } from '../fetchReportRows';
import { createWorkbookFile } from './createWorkbookFile';
import { countCells, MAX_DOWNLOAD_CELL_COUNT, type ReportSheet } from './sheet';

/** Saves sheets as an XLSX file. `progress` is null while no download runs. */
export function useDownload() {
  const { t } = useTranslation('reports');
  const { formatNumber } = useFormatters();
  const { time_zone } = useSession().organisation;
  const [progress, setProgress] = useState<ReportProgress | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startDownload(sheets: readonly ReportSheet[], fileName: string) {
    if (countCells(sheets) > MAX_DOWNLOAD_CELL_COUNT) {
      const message = t('download.tooLarge', {
        cellLimit: formatNumber(MAX_DOWNLOAD_CELL_COUNT),
      });
      notifications.show({ message, color: 'warning', autoClose: false });
      return;
    }

    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    try {
      saveFile(
        await createWorkbookFile(sheets, time_zone, { signal, onProgress: setProgress }),
        fileName,
      );
      notifySuccess(t('download.done', { fileName }));
    } catch (error) {
      if (!signal.aborted) notifyError(error);
    } finally {
      setProgress(null);
    }
  }

  return { progress, startDownload, cancelDownload: () => controllerRef.current?.abort() };
}
