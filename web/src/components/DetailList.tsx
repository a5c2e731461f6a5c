import { DataList } from '@mantine/core';
import type { ReactNode } from 'react';

const LABEL_WIDTH = 160;

/** The fields of one record. A detail with no value is left out. */
export function DetailList({ details }: { details: { label: string; value: ReactNode }[] }) {
  return (
    <DataList withDivider labelWidth={LABEL_WIDTH}>
      {details
        .filter(({ value }) => value)
        .map(({ label, value }) => (
          <DataList.Item key={label}>
            <DataList.ItemLabel>{label}</DataList.ItemLabel>
            <DataList.ItemValue
              miw={0}
              style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}
            >
              {value}
            </DataList.ItemValue>
          </DataList.Item>
        ))}
    </DataList>
  );
}
