import { Combobox, InputBase, useCombobox } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OutletOptions } from './OutletOptions';
import { type OutletPickerProps, useOutletOptions } from './useOutletOptions';

interface OutletSelectProps extends OutletPickerProps {
  value?: string | null;
  onChange: (outletId: string) => void;
}

export function OutletSelect(props: OutletSelectProps) {
  const { label, description, error, value = null, onChange, isSelectable } = props;
  const { t } = useTranslation('directories');
  // Null while the input shows the selected outlet's name.
  const [search, setSearch] = useState<string | null>(null);
  const combobox = useCombobox({ onDropdownClose: () => setSearch(null) });
  const { directory, matches } = useOutletOptions(search ?? '', isSelectable);
  const selectedOutlet = directory.data?.find((outlet) => outlet.id === value);

  function selectOutlet(outletId: string) {
    onChange(outletId);
    combobox.closeDropdown();
  }

  function changeSearch(text: string) {
    setSearch(text);
    combobox.openDropdown();
    combobox.resetSelectedOption();
  }

  return (
    <Combobox store={combobox} onOptionSubmit={selectOutlet} keepMounted={false}>
      <Combobox.Target withExpandedAttribute>
        <InputBase
          label={label}
          description={description}
          error={error}
          placeholder={t('searchOutlets')}
          value={search ?? selectedOutlet?.name ?? ''}
          rightSection={<Combobox.Chevron />}
          rightSectionPointerEvents="none"
          onChange={(event) => changeSearch(event.currentTarget.value)}
          onClick={() => combobox.openDropdown()}
          onFocus={(event) => event.currentTarget.select()}
          onKeyDown={(event) => {
            // Enter during a search must not submit the enclosing form with the previous outlet.
            if (event.key === 'Enter' && search !== null) event.preventDefault();
          }}
          onBlur={() => combobox.closeDropdown()}
        />
      </Combobox.Target>
      <OutletOptions
        label={label}
        directory={directory}
        matches={matches}
        selectedIds={new Set([value])}
      />
    </Combobox>
  );
}
