import { CheckIcon, Combobox, Group, Text } from '@mantine/core';
import type { Outlet } from '@shelfroute/core/records/outlet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../components/joinDetails';
import { useFormatters } from '../hooks/useFormatters';
import { getErrorMessage } from '../locales/getErrorMessage';
import type { Directory } from './directoryContext';

const MAX_VISIBLE_OPTION_COUNT = 50;

interface OutletOptionsProps {
  label: string;
  directory: Directory<Outlet>;
  matches: Outlet[];
  selectedIds: ReadonlySet<string | null>;
  /** Options shown above the outlets. */
  children?: ReactNode;
}

/** The dropdown of an outlet picker. It renders only the first matches. */
export function OutletOptions({
  label,
  directory,
  matches,
  selectedIds,
  children,
}: OutletOptionsProps) {
  const { t } = useTranslation('directories');
  const { formatNumber, formatRegion } = useFormatters();

  function getEmptyMessage(): string {
    if (directory.error) return getErrorMessage(directory.error);
    if (!directory.data) return t('loading');
    return directory.data.length === 0 ? t('noOutlets') : t('noMatch');
  }

  return (
    <Combobox.Dropdown>
      <Combobox.Options aria-label={label} mah={280} style={{ overflowY: 'auto' }}>
        {children}
        {matches.slice(0, MAX_VISIBLE_OPTION_COUNT).map((outlet) => (
          <Combobox.Option key={outlet.id} value={outlet.id} active={selectedIds.has(outlet.id)}>
            <Group justify="space-between" wrap="nowrap">
              <div style={{ minWidth: 0 }}>
                <Text size="sm" fw={500} c="inherit" truncate>
                  {outlet.name}
                </Text>
                <Text size="xs" c="inherit" opacity={0.75} truncate>
                  {joinDetails(outlet.address, formatRegion(outlet.region))}
                </Text>
              </div>
              {selectedIds.has(outlet.id) && <CheckIcon size={12} />}
            </Group>
          </Combobox.Option>
        ))}
      </Combobox.Options>
      {matches.length === 0 && <Combobox.Empty>{getEmptyMessage()}</Combobox.Empty>}
      {matches.length > MAX_VISIBLE_OPTION_COUNT && (
        <Combobox.Footer fz="xs" c="dimmed">
          {t('partialList', {
            shown: MAX_VISIBLE_OPTION_COUNT,
            total: formatNumber(matches.length),
          })}
        </Combobox.Footer>
      )}
    </Combobox.Dropdown>
  );
}
