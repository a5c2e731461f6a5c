import { Button, Group, Stack, Text } from '@mantine/core';
import { mdiFileUploadOutline, mdiTrayArrowDown } from '@mdi/js';
import type { ImportKind } from '@shelfroute/importers/kinds/formats';
import { MAX_FILE_SIZE_BYTES, MAX_FILE_SIZE_MB, MAX_ROW_COUNT } from '@shelfroute/importers/limits';
import { useDropzone } from 'react-dropzone';
import { useTranslation } from 'react-i18next';
import writeXlsxFile from 'write-excel-file/browser';

import { ErrorAlert } from '../components/ErrorAlert';
import { Icon } from '../components/Icon';
import { IconTile } from '../components/IconTile';
import { useFormatters } from '../hooks/useFormatters';
import { notifyError } from '../notifications';
import classes from './FileDropzone.module.css';
import { getTemplateHeaders } from './templateFile';

const TEMPLATE_COLUMN_WIDTH = 24;

const ACCEPTED_TYPES = {
  'text/csv': ['.csv'],
  'text/plain': ['.txt', '.tsv'],
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet': ['.xlsx'],
};

interface FileDropzoneProps {
  kind: ImportKind;
  onSelect: (file: File) => void;
}

export function FileDropzone({ kind, onSelect }: FileDropzoneProps) {
  const { t } = useTranslation('imports');
  const { formatNumber } = useFormatters();
  const { getRootProps, getInputProps, isDragActive, fileRejections } = useDropzone({
    accept: ACCEPTED_TYPES,
    maxSize: MAX_FILE_SIZE_BYTES,
    multiple: false,
    onDropAccepted: ([file]) => file && onSelect(file),
  });
  const limits = { maxSizeMb: MAX_FILE_SIZE_MB, maxRowCount: formatNumber(MAX_ROW_COUNT) };

  function downloadTemplate() {
    const headers = getTemplateHeaders(kind, (field) => t(`field.${field}`));
    const headerRow = headers.map((value) => ({ value, fontWeight: 'bold' as const }));
    const columns = headers.map(() => ({ width: TEMPLATE_COLUMN_WIDTH }));
    writeXlsxFile([headerRow], { columns }).toFile(`${kind}.xlsx`).catch(notifyError);
  }

  return (
    <Stack>
      <input {...getInputProps({ 'aria-label': t('drop.input') })} hidden />
      <div
        {...getRootProps({ role: 'button', className: classes.root })}
        data-active={isDragActive || undefined}
      >
        <Stack align="center" gap={4} ta="center">
          <IconTile path={mdiFileUploadOutline} size={56} />
          <Text fw={600} mt="sm">
            {t('drop.title')}
          </Text>
          <Text size="sm" c="dimmed">
            {t('drop.limits', limits)}
          </Text>
        </Stack>
      </div>
      {fileRejections[0] && (
        <ErrorAlert
          message={t('drop.rejected', { ...limits, name: fileRejections[0].file.name })}
        />
      )}
      <Group wrap="nowrap" gap="lg">
        <Text size="sm" c="dimmed" flex={1}>
          {t(`hint.${kind}`)}
        </Text>
        <Button
          variant="default"
          leftSection={<Icon path={mdiTrayArrowDown} size={18} />}
          onClick={downloadTemplate}
        >
          {t('drop.template')}
        </Button>
      </Group>
    </Stack>
  );
}
