import { fireEvent, render, screen } from '@testing-library/react-native';

import { QuantityStepper } from './QuantityStepper';

function renderStepper(props) {
  const onChange = jest.fn();
  render(<QuantityStepper productName="Tea" onChange={onChange} {...props} />);
  return onChange;
}

test.each(['2.5', '-1', '1e3'])('ignores %s, which is not a whole quantity', (text) => {
  const onChange = renderStepper({ quantity: 2 });

  fireEvent.changeText(screen.getByLabelText('Quantity of Tea'), text);

  expect(onChange).not.toHaveBeenCalled();
});

test('minus on an uncounted product records it as out of stock', () => {
  const onChange = renderStepper({ quantity: null });

  fireEvent.press(screen.getByRole('button', { name: 'One less Tea' }));

  expect(onChange).toHaveBeenCalledWith(0);
});

test('counts a second tap that precedes the next render', () => {
  const onChange = renderStepper({ quantity: 2 });
  const plusButton = screen.getByRole('button', { name: 'One more Tea' });

  fireEvent.press(plusButton);
  fireEvent.press(plusButton);

  expect(onChange).toHaveBeenLastCalledWith(4);
});

test('plus is disabled at 99,999', () => {
  renderStepper({ quantity: 99_999 });

  expect(screen.getByRole('button', { name: 'One more Tea' })).toBeDisabled();
});

test('offers to remove a line whose quantity is 0', () => {
  const onRemove = jest.fn();
  renderStepper({ quantity: 0, onRemove });

  fireEvent.press(screen.getByRole('button', { name: 'Remove Tea' }));

  expect(onRemove).toHaveBeenCalled();
});
