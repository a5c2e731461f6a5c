import { CloseButton, Combobox, Pill, PillsInput, useCombobox } from '@mantine/core';
import { union, xor } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../hooks/useFormatters';
import { OutletOptions } from './OutletOptions';
import { type OutletPickerProps, useOutletOptions } from './useOutletOptions';

const MAX_VISIBLE_PILL_COUNT = 6;
/** Not a valid outlet id. */
const ALL_MATCHES_OPTION = '*';

interface OutletMultiSelectProps extends OutletPickerProps {
  value?: string[];
  onChange: (outletIds: string[]) => void;
  /** A larger selection shows an error; it is never truncated. The form must still refuse it. */
  maxCount?: number;
}

export function OutletMultiSelect(props: OutletMultiSelectProps) {
  const {
    label,
    description,
    error,
    value = [],
    onChange,
    isSelectable,
    maxCount = Infinity,
  } = props;
  const { t } = useTranslation('directories');
  const { formatNumber } = useFormatters();
  const [search, setSearch] = useState('');
  const combobox = useCombobox({ onDropdownClose: () => setSearch('') });
  const { directory, matches, listCurrentMatches } = useOutletOptions(search, isSelectable);
  const namesById = useMemo(
    () => new Map(directory.data?.map((outlet) => [outlet.id, outlet.name])),
    [directory.data],
  );
  const hiddenPillCount = value.length - MAX_VISIBLE_PILL_COUNT;
  const limitError =
    value.length > maxCount &&
    t('tooMany', { max: formatNumber(maxCount), total: formatNumber(value.length) });

  function submitOption(option: string) {
    if (option !== ALL_MATCHES_OPTION) return onChange(xor(value, [option]));
    const matchIds = listCurrentMatches().map((outlet) => outlet.id);
    onChange(union(value, matchIds));
    combobox.closeDropdown();
  }

  function changeSearch(text: string) {
    setSearch(text);
    combobox.openDropdown();
    combobox.resetSelectedOption();
  }

  return (
    <Combobox store={combobox} onOptionSubmit={submitOption} keepMounted={false}>
      <Combobox.DropdownTarget>
        <PillsInput
          label={label}
          description={description}
          error={limitError || error}
          onClick={() => combobox.openDropdown()}
          rightSection={
            value.length > 0 ? (
              <CloseButton
                size="sm"
                aria-label={t('clearSelection')}
                onClick={() => onChange([])}
              />
            ) : (
              <Combobox.Chevron />
            )
          }
        >
          <Pill.Group>
            {value.slice(0, MAX_VISIBLE_PILL_COUNT).map((outletId) => (
              <Pill
                key={outletId}
                maw={200}
                withRemoveButton
                onRemove={() => submitOption(outletId)}
              >
                {namesById.get(outletId) ?? '…'}
              </Pill>
            ))}
            {hiddenPillCount > 0 && (
              <Pill>{t('more', { total: formatNumber(hiddenPillCount) })}</Pill>
            )}
            <Combobox.EventsTarget withExpandedAttribute>
              <PillsInput.Field
                placeholder={t('searchOutlets')}
                value={search}
                onChange={(event) => changeSearch(event.currentTarget.value)}
                onBlur={() => combobox.closeDropdown()}
                onKeyDown={(event) => {
                  if (event.key === 'Enter' && search !== '') event.preventDefault();
                  if (event.key === 'Backspace' && search === '') onChange(value.slice(0, -1));
                }}
              />
            </Combobox.EventsTarget>
          </Pill.Group>
        </PillsInput>
      </Combobox.DropdownTarget>
      <OutletOptions
        label={label}
        directory={directory}
        matches={matches}
        selectedIds={new Set(value)}
      >
        {matches.length > 1 && (
          <Combobox.Option value={ALL_MATCHES_OPTION} fw={600}>
            {t('selectAllMatches', { total: formatNumber(matches.length) })}
          </Combobox.Option>
        )}
      </OutletOptions>
    </Combobox>
  );
}
