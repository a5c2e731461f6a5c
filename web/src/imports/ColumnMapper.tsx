import { Box, NativeSelect, SimpleGrid, Text, Title } from '@mantine/core';
import { type ImportField, type ImportKind, listFields } from '@shelfroute/importers/kinds/formats';
import type { ImportColumn } from '@shelfroute/importers/readImportFile';
import type { ColumnMapping } from '@shelfroute/importers/table/types';
import { useTranslation } from 'react-i18next';

const MAX_HEIGHT = 200;
const TRUNCATED = {
  display: 'block',
  overflow: 'hidden',
  textOverflow: 'ellipsis',
  whiteSpace: 'nowrap',
};

interface ColumnMapperProps {
  kind: ImportKind;
  columns: ImportColumn<ImportField>[];
  mapping: ColumnMapping<ImportField>;
  onChange: (mapping: ColumnMapping<ImportField>) => void;
}

export function ColumnMapper({ kind, columns, mapping, onChange }: ColumnMapperProps) {
  const { t } = useTranslation('imports');
  const fields = listFields(kind);
  const options = [
    { value: '', label: t('review.skipColumn') },
    ...fields.map((value) => ({ value, label: t(`field.${value}`) })),
  ];

  function assignField(columnIndex: number, value: string) {
    const field = fields.find((candidate) => candidate === value) ?? null;
    const mappingWithoutField = mapping.map((other) => (other === field ? null : other));
    onChange(mappingWithoutField.with(columnIndex, field));
  }

  return (
    <Box bg="var(--color-background)" bdrs="lg" p="md">
      <Title order={3} size="h4" mb="xs">
        {t('review.columns')}{' '}
        <Text span size="sm" c="dimmed" fw={400} ml={4}>
          {t('review.columnsHint')}
        </Text>
      </Title>
      <SimpleGrid minColWidth={140} spacing="sm" mah={MAX_HEIGHT} style={{ overflowY: 'auto' }}>
        {columns.map(({ header, example }, index) =>
          header === '' && example === '' ? null : (
            <NativeSelect
              key={index}
              label={header || t('review.unnamedColumn', { number: index + 1 })}
              description={example || t('review.emptyColumn')}
              data={options}
              value={mapping[index] ?? ''}
              onChange={({ target }) => assignField(index, target.value)}
              styles={{
                label: TRUNCATED,
                description: TRUNCATED,
                input: mapping[index]
                  ? {}
                  : { color: 'var(--mantine-color-dimmed)', background: 'none' },
              }}
            />
          ),
        )}
      </SimpleGrid>
    </Box>
  );
}
