import { fireEvent, render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';

import { BarcodeEntryDialog } from './BarcodeEntryDialog';

function renderUnknownBarcode() {
  const dialog = (
    <BarcodeEntryDialog unknownBarcode="4601" onSubmit={jest.fn()} onDismiss={jest.fn()} />
  );
  render(dialog, { wrapper: PaperProvider });
  fireEvent.changeText(screen.getByLabelText('Barcode'), '46 01');
}

test('shows an error while the field holds the unknown barcode', () => {
  renderUnknownBarcode();

  expect(screen.getByText('Product not in catalogue')).toBeOnTheScreen();
});

test('removes the error when the barcode is corrected', () => {
  renderUnknownBarcode();

  fireEvent.changeText(screen.getByLabelText('Barcode'), '4602');

  expect(screen.queryByText('Product not in catalogue')).toBeNull();
});
