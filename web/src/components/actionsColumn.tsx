import { VisuallyHidden } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import type { Column } from './DataTable';

function ActionsHeader() {
  const { t } = useTranslation();
  return <VisuallyHidden>{t('table.actions')}</VisuallyHidden>;
}

/** Returns the last column of a table, which holds each row's `RowMenu`. */
export function createActionsColumn<Row>(render: Column<Row>['render']): Column<Row> {
  return { key: 'actions', header: <ActionsHeader />, width: 56, render };
}
