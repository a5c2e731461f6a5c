import { ActionIcon, Menu } from '@mantine/core';
import { mdiTrayArrowDown } from '@mdi/js';
import { downloadExportBatchContract } from '@shelfroute/core/callables/integration';
import { EXPORT_FORMATS } from '@shelfroute/core/records/integration';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { useCallable } from '../../hooks/useCallable';

const DOWNLOAD_TIMEOUT_MS = 60_000;

function saveFile(file: { file_name: string; content_type: string; content: string }): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([file.content], { type: file.content_type }));
  link.download = file.file_name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function DownloadMenu({ batchId, hasOrders }: { batchId: string; hasOrders: boolean }) {
  const { t } = useTranslation('integration');
  const download = useCallable(downloadExportBatchContract, {
    onSuccess: saveFile,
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
