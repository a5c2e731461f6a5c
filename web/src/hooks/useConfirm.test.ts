import { expect, test, vi } from 'vitest';

import { getConfirmModalProps } from './useConfirm';

test('a double click on the confirm button runs the action once', () => {
  const onConfirm = vi.fn();
  const props = getConfirmModalProps({
    title: 'Replace?',
    message: '',
    confirmLabel: 'Replace',
    onConfirm,
  });

  props.onConfirm();
  props.onConfirm();

  expect(onConfirm).toHaveBeenCalledOnce();
});
