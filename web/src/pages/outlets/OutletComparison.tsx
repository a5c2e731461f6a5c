import { Radio, Table } from '@mantine/core';
import { getDistanceM, toCoordinates } from '@shelfroute/core/geo';
import type { Outlet } from '@shelfroute/core/records/outlet';
import { colors } from '@shelfroute/core/theme';
import { useTranslation } from 'react-i18next';

import { MediaGrid } from '../../components/media/MediaGrid';
import { isActiveOutlet } from '../../directories/useOutlets';
import { useFormatters } from '../../hooks/useFormatters';
import { useOutletFacts } from './useOutletFacts';

interface OutletComparisonProps {
  outlets: [Outlet, Outlet];
  survivorId: string | undefined;
  onSurvivorChange: (outletId: string) => void;
}

export function OutletComparison({ outlets, survivorId, onSurvivorChange }: OutletComparisonProps) {
  const { t } = useTranslation('outlets');
  const { formatDistance } = useFormatters();
  const facts = useOutletFacts().filter(({ getText }) => outlets.some(getText));
  const [from, to] = outlets.map(({ lat, lon }) => toCoordinates(lat, lon));
  const getBackground = ({ id }: Outlet) => (id === survivorId ? colors.primaryTint : undefined);

  function getRole(outlet: Outlet): string {
    if (outlet.id === survivorId) return t('merge.kept');
    return t(isActiveOutlet(outlet) ? 'merge.merged' : 'merge.notKeepable');
  }

  return (
    <Table layout="fixed" horizontalSpacing="sm" style={{ overflowWrap: 'anywhere' }}>
      <Table.Thead>
        <Table.Tr>
          <Table.Td w={160} pl={0} fw={600}>
            {from &&
              to &&
              t('merge.distance', { distance: formatDistance(getDistanceM(from, to)) })}
          </Table.Td>
          {outlets.map((outlet) => (
            <Table.Th
              key={outlet.id}
              scope="col"
              py="sm"
              bg={getBackground(outlet)}
              style={{ verticalAlign: 'top' }}
            >
              <Radio
                name="survivor"
                label={outlet.name}
                description={getRole(outlet)}
                styles={{
                  label: { color: colors.text, fontWeight: 600 },
                  description: { fontWeight: 400 },
                }}
                checked={outlet.id === survivorId}
                disabled={!isActiveOutlet(outlet)}
                onChange={() => onSurvivorChange(outlet.id)}
              />
            </Table.Th>
          ))}
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {facts.map(({ label, getText }) => (
          <Table.Tr key={label}>
            <Table.Th scope="row" pl={0} c="dimmed" fw={400}>
              {label}
            </Table.Th>
            {outlets.map((outlet) => (
              <Table.Td key={outlet.id} bg={getBackground(outlet)}>
                {getText(outlet) || '–'}
              </Table.Td>
            ))}
          </Table.Tr>
        ))}
        {outlets.some((outlet) => outlet.facade_media_id) && (
          <Table.Tr>
            <Table.Th scope="row" pl={0} c="dimmed" fw={400}>
              {t('facade')}
            </Table.Th>
            {outlets.map((outlet) => (
              <Table.Td key={outlet.id} bg={getBackground(outlet)}>
                {outlet.facade_media_id ? (
                  <MediaGrid
                    items={[{ id: outlet.facade_media_id, kind: 'photo' }]}
                    minTileWidth={72}
                  />
                ) : (
                  '–'
                )}
              </Table.Td>
            ))}
          </Table.Tr>
        )}
      </Table.Tbody>
    </Table>
  );
}
