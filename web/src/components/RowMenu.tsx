import { ActionIcon, Menu } from '@mantine/core';
import { mdiDotsHorizontal, mdiPencilOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';

export interface RowAction {
  label: string;
  /** A path from `@mdi/js`. */
  icon: string;
  isDestructive?: boolean;
  onClick: () => void;
}

interface RowMenuProps {
  /** The accessible name, which names the row's record. */
  label: string;
  onEdit: () => void;
  /** The actions after "Edit". False entries are left out. */
  actions: readonly (RowAction | false)[];
}

export function RowMenu({ label, onEdit, actions }: RowMenuProps) {
  const { t } = useTranslation();
  const editAction: RowAction = {
    label: t('action.edit'),
    icon: mdiPencilOutline,
    onClick: onEdit,
  };

  return (
    <Menu position="bottom-end" withInitialFocusPlaceholder={false}>
      <Menu.Target>
        <ActionIcon
          variant="subtle"
          color="muted"
          size={32}
          aria-label={label}
          display="flex"
          ml="auto"
        >
          <Icon path={mdiDotsHorizontal} />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>
        {[editAction, ...actions]
          .filter((action) => action !== false)
          .map((action) => (
            <Menu.Item
              key={action.label}
              color={action.isDestructive ? 'error' : undefined}
              leftSection={<Icon path={action.icon} size={18} />}
              onClick={action.onClick}
            >
              {action.label}
            </Menu.Item>
          ))}
      </Menu.Dropdown>
    </Menu>
  );
}
