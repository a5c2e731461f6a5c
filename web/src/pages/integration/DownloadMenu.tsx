import { ActionIcon, Menu } from '@mantine/core';
import { mdiTrayArrowDown } from '@mdi/js';
import { downloadExportBatchContract } from '@shelfroute/core/callables/integration';
import { EXPORT_FORMATS } from '@shelfroute/core/records/integration';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { useCallable } from '../../hooks/useCallable';
import { saveFile } from '../../saveFile';

const DOWNLOAD_TIMEOUT_MS = 60_000;

export function DownloadMenu({ batchId, hasOrders }: { batchId: string; hasOrders: boolean }) {
  const { t } = useTranslation('integration');
  const download = useCallable(downloadExportBatchContract, {
    onSuccess: ({ content, content_type, file_name }) =>
      saveFile(new Blob([content], { type: content_type }), file_name),
    timeoutMs: DOWNLOAD_TIMEOUT_MS,
  });
  return (
    <Menu position="bottom-end">
      <Menu.Target>
        <ActionIcon
          variant="subtle"
          color="muted"
          size="lg"
          aria-label={t('runs.download')}
          loading={download.isPending}
        >
          <Icon path={mdiTrayArrowDown} />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>
        {EXPORT_FORMATS.filter((format) => hasOrders || format !== 'commerceml').map((format) => (
          <Menu.Item key={format} onClick={() => download.mutate({ batch_id: batchId, format })}>
            {t(`format.${format}`)}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
