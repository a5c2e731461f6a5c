import type { RowAction } from '../components/RowMenu';
import { useConfirm } from './useConfirm';

interface ToggleActionOptions {
  isEnabled: boolean;
  enable: Pick<RowAction, 'label' | 'icon'>;
  /** `title` and `message` are those of the confirmation. */
  disable: Pick<RowAction, 'label' | 'icon'> & { title: string; message: string };
  onChange: (isEnabled: boolean) => void;
}

/** Returns the row action that disables a record after a confirmation, or enables it again. */
export function useToggleAction({
  isEnabled,
  enable,
  disable,
  onChange,
}: ToggleActionOptions): RowAction {
  const confirm = useConfirm();
  if (!isEnabled) return { ...enable, onClick: () => onChange(true) };

  const { label, icon, title, message } = disable;
  const onConfirm = () => onChange(false);
  return {
    label,
    icon,
    isDestructive: true,
    onClick: () => confirm({ title, message, confirmLabel: label, isDestructive: true, onConfirm }),
  };
}
