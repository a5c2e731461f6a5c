import { Text } from '@mantine/core';
import type { Locale } from '@shelfroute/core/records/fields';
import { formatErrorCause, type ReadError } from '@shelfroute/importers/errors';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { DataTable } from '../components/DataTable';

export const PREVIEW_HEIGHT = 312;
export const ROW_NUMBER_WIDTH = 84;

export interface RowError {
  rowNumber: number;
  /** Called for visible rows only, as every row of a large file can be an error. */
  getMessage: () => string;
}

/** Leaves out the errors of the whole file, which have no row. */
export function toRowErrors(errors: ReadError[], locale: Locale): RowError[] {
  return errors.flatMap((error) =>
    error.rowNumber === null
      ? []
      : [{ rowNumber: error.rowNumber, getMessage: () => formatErrorCause(error, locale) }],
  );
}

export function ErrorTable({ errors }: { errors: RowError[] }) {
  const { t } = useTranslation('imports');
  const rows = useMemo(
    () =>
      errors
        .map((error) => ({ ...error, id: String(error.rowNumber) }))
        .sort((first, second) => first.rowNumber - second.rowNumber),
    [errors],
  );
  return (
    <DataTable
      label={t('review.errors')}
      rows={rows}
      maxHeight={PREVIEW_HEIGHT}
      columns={[
        { key: 'row', header: t('review.row'), width: ROW_NUMBER_WIDTH, render: ({ id }) => id },
        {
          key: 'cause',
          header: t('review.cause'),
          render: ({ getMessage }) => (
            <Text size="sm" c="error" style={{ whiteSpace: 'normal' }}>
              {getMessage()}
            </Text>
          ),
        },
      ]}
    />
  );
}
