import { encodeWindows1251 } from '@shelfroute/dev/testing/importFiles';

import { ImportDialog } from './pages/panel/ImportDialog';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

const PRICE_LIST = encodeWindows1251(
  'Прайс-лист на январь',
  '',
  'Код;Наименование;Штрихкод;Цена, руб.',
  '001;Сок "Добрый" 1 л;4601234567890;1 045,50',
  '002;Хлеб ржаной;4,60123E+12;32,00',
  ';Соль;;18,90',
);

test('a Windows-1251 price list imported twice creates its products once', async ({
  organisation,
  panel,
}) => {
  const dialog = new ImportDialog(panel);
  await signIn(panel, organisation.manager);
  await panel.getByRole('link', { name: 'Catalogue' }).click();

  await dialog.openFile(PRICE_LIST);
  await expect(dialog.root.getByRole('row', { name: /^5 .*4,60123E\+12/ })).toBeVisible();
  await dialog.startImport();
  await expect(dialog.getCount('Added')).toHaveText('2');
  await dialog.close();
  await expect(panel.getByRole('row', { name: /Сок "Добрый" 1 л/ })).toContainText('1,045.50');

  await dialog.openFile(PRICE_LIST);
  await dialog.startImport();

  await expect(dialog.getCount('Unchanged')).toHaveText('2');
  expect(await organisation.listRecords('products')).toHaveLength(2);
});
