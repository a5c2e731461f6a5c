import { readFileSync } from 'node:fs';
import { basename, resolve } from 'node:path';

import { SAMPLE_FILES } from '../integration/commerceMlFiles';
import { FakeOneC, listOrderNumbers } from '../integration/FakeOneC';
import { runCommand } from '../stack/lifecycle';

runCommand(async () => {
  const [url, user, password, ...paths] = process.argv.slice(2);
  if (!url || !user || !password)
    throw new RangeError('Usage: npm run dev:1c -- ADDRESS USER PASSWORD [FILE...]');
  const entries = paths.map(
    (path) => [basename(path), readFileSync(resolve(process.env.INIT_CWD ?? '.', path))] as const,
  );
  const files = entries.length > 0 ? Object.fromEntries(entries) : SAMPLE_FILES;

  const oneC = new FakeOneC({ url, user, password });
  await oneC.sendCatalogue(files);
  console.log(`Imported: ${Object.keys(files).join(', ')}`);
  const orderNumbers = listOrderNumbers(await oneC.queryOrders());
  await oneC.confirmOrders();
  console.log(`Orders received: ${orderNumbers.join(', ') || 'none'}`);
});
