import { Modal, Stack, Table, Text } from '@mantine/core';
import type { IntegrationRun } from '@shelfroute/core/records/integrationRun';
import { useTranslation } from 'react-i18next';

import { ErrorAlert } from '../../components/ErrorAlert';
import { joinDetails } from '../../components/joinDetails';
import { useFormatters } from '../../hooks/useFormatters';
import classes from './Integration.module.css';
import { useRunErrorText } from './useRunErrorText';

export function RunErrorsModal({ run, onClose }: { run: IntegrationRun; onClose: () => void }) {
  const { t } = useTranslation('integration');
  const { formatDateTime, formatNumber } = useFormatters();
  const getErrorText = useRunErrorText();
  const { errors, error_count, failure } = run;
  return (
    <Modal opened size="xl" title={t(`runs.subject.${run.subject}`)} onClose={onClose}>
      <Stack>
        <Text size="sm" c="dimmed" style={{ overflowWrap: 'anywhere' }}>
          {joinDetails(formatDateTime(run.started_at), run.file_name)}
        </Text>
        {failure && <ErrorAlert message={getErrorText(failure)} />}
        {errors.length > 0 && (
          <Table layout="fixed" className={classes.errorTable}>
            <Table.Thead>
              <Table.Tr>
                <Table.Th w="25%">{t('runs.record')}</Table.Th>
                <Table.Th>{t('runs.cause')}</Table.Th>
              </Table.Tr>
            </Table.Thead>
            <Table.Tbody>
              {errors.map((error, index) => (
                <Table.Tr key={index}>
                  <Table.Td>
                    {joinDetails(
                      error.row_number && t('runs.row', { row: error.row_number }),
                      error.label,
                    ) || '–'}
                  </Table.Td>
                  <Table.Td c="error">{getErrorText(error)}</Table.Td>
                </Table.Tr>
              ))}
            </Table.Tbody>
          </Table>
        )}
        {error_count > errors.length && (
          <Text size="sm" c="dimmed">
            {t('runs.moreErrors', { shown: errors.length, total: formatNumber(error_count) })}
          </Text>
        )}
      </Stack>
    </Modal>
  );
}
