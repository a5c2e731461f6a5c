import {
  buildCatalogue,
  buildDocument,
  buildOfferElement,
  buildOffers,
  buildProductElement,
  SAMPLE_FILES,
} from '@shelfroute/dev/integration/commerceMlFiles';
import { expect, test } from 'vitest';

import { combineFiles } from './combineFiles';
import { readCommerceMl } from './readCommerceMl';

const readText = (text) => readCommerceMl([Buffer.from(text)]);
const combineTexts = async (texts, priceTypeName) =>
  combineFiles(await Promise.all(texts.map(readText)), priceTypeName);
const buildTea = (content = '') => buildCatalogue([buildProductElement('tea', 'Чай', content)]);
const buildTeaOffer = (content) =>
  buildOffers({ retail: 'Розничная' }, [buildOfferElement('tea', { retail: '45.5' }, content)]);

test.each([
  ['<Штрихкод>4600000000015</Штрихкод>', { barcode: '4600000000015' }],
  ['<ШтрихКод>4600000000015</ШтрихКод>', { barcode: '4600000000015' }],
  ['<Артикул><![CDATA[A&1]]></Артикул>', { sku: 'A&1' }],
  ['<БазоваяЕдиница Код="796" НаименованиеПолное="Штука"/>', { unit: 'Штука' }],
  ['<БазоваяЕдиница>166 </БазоваяЕдиница>', { unit: 'кг' }],
  ['<Статус>Удален</Статус>', { active: false }],
  ['<ПометкаУдаления>true</ПометкаУдаления>', { active: false }],
  ['<Штрихкод/><Артикул> </Артикул>', {}],
])('reads %s', async (content, expectedFields) => {
  const { records } = await combineTexts([buildTea(content)]);

  expect(records).toEqual([{ external_code: 'tea', name: 'Чай', active: true, ...expectedFields }]);
});

test('resolves a unit code in the classifier of another file', async () => {
  const classifier = buildDocument(
    '<Классификатор><ЕдиницыИзмерения><ЕдиницаИзмерения><Код>812 </Код><НаименованиеКраткое>ящ</НаименованиеКраткое></ЕдиницаИзмерения></ЕдиницыИзмерения></Классификатор>',
  );

  const { records } = await combineTexts([
    classifier,
    buildTea('<БазоваяЕдиница>812 </БазоваяЕдиница>'),
  ]);

  expect(records[0].unit).toBe('ящ');
});

test("an offer adds its price and keeps its product's name and deletion", async () => {
  const { records } = await combineTexts([
    buildTea('<Статус>Удален</Статус>'),
    buildTeaOffer('<Наименование>Оффер</Наименование>'),
  ]);

  expect(records).toEqual([
    { external_code: 'tea', name: 'Чай', active: false, price_cents: 4550 },
  ]);
});

test('a variant in ИдХарактеристики is a product of its own', async () => {
  const { records } = await combineTexts([
    buildTea(),
    buildTeaOffer('<ИдХарактеристики>green</ИдХарактеристики>'),
  ]);

  expect(records.map((record) => record.external_code)).toEqual(['tea', 'tea#green']);
});

test('gives the prices of the named type', async () => {
  const { records } = await combineTexts(Object.values(SAMPLE_FILES), 'Оптовая');

  expect(records.map((record) => record.price_cents)).toEqual([4550, 18_900]);
});

test('guesses none of several price types', async () => {
  const { records, errors } = await combineTexts(Object.values(SAMPLE_FILES));

  expect(records[0]).not.toHaveProperty('price_cents');
  expect(errors).toMatchObject([{ code: 'price_type_required' }]);
});

test('reports a bad record with its line and reads the rest', async () => {
  const offers = [
    buildOfferElement('tea', { retail: '-1' }),
    buildOfferElement('honey', { retail: '2' }),
  ];

  const file = await readText(buildOffers({}, offers));

  expect(file).toMatchObject({
    items: [{ code: 'honey' }],
    errors: [{ code: 'invalid_price', rowNumber: 4 }],
  });
});

test('reports a value that is too long with its field and limit', async () => {
  const { errors } = await readText(buildTea(`<Штрихкод>${'1'.repeat(81)}</Штрихкод>`));

  expect(errors).toMatchObject([
    { code: 'too_long', parameters: { column: 'barcode', max_length: 80 } },
  ]);
});

test('reads characters that are split between chunks', async () => {
  const chunks = [...Buffer.from(buildTea())].map((byte) => Uint8Array.of(byte));

  expect((await readCommerceMl(chunks)).items[0].fields.name).toBe('Чай');
});

test('reads Windows-1251 when the declaration names it', async () => {
  const alphabet = new TextDecoder('windows-1251').decode(
    Uint8Array.from({ length: 256 }, (_, byte) => byte),
  );
  const bytes = Uint8Array.from(buildTea().replace('UTF-8', 'windows-1251'), (letter) =>
    alphabet.indexOf(letter),
  );

  expect((await readCommerceMl([bytes])).items[0].fields.name).toBe('Чай');
});

test('does not take the lines of an order for products', async () => {
  const order = `<Документ><Товары>${buildProductElement('tea', 'Чай')}</Товары></Документ>`;

  expect((await readText(buildDocument(order))).items).toEqual([]);
});

test.each([
  ['a truncated file', buildTea().slice(0, -30), 'xml_malformed'],
  ['an empty file', '', 'xml_malformed'],
  ['an undefined entity', buildTea('<Артикул>&code;</Артикул>'), 'xml_malformed'],
  [
    'an entity declaration',
    buildTea().replace('?>', '?><!DOCTYPE a [<!ENTITY b "c">]>'),
    'xml_doctype',
  ],
  ['another vocabulary', '<catalog/>', 'not_commerceml'],
])('refuses %s as a whole', async (_description, text, code) => {
  expect(await readText(text)).toMatchObject({ items: [], errors: [{ code, rowNumber: null }] });
});
