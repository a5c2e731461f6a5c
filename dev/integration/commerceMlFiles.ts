// Builders of small CommerceML documents, for the fake 1C and for tests.

export function buildDocument(content: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<КоммерческаяИнформация xmlns="urn:1C.ru:commerceml_2" ВерсияСхемы="2.07">
${content}
</КоммерческаяИнформация>`;
}

export function buildProductElement(id: string, name: string, content = ''): string {
  return `<Товар><Ид>${id}</Ид><Наименование>${name}</Наименование>${content}</Товар>`;
}

export function buildCatalogue(products: string[]): string {
  return buildDocument(`<Каталог><Товары>\n${products.join('\n')}\n</Товары></Каталог>`);
}

export function buildOfferElement(
  id: string,
  pricesByTypeId: Record<string, string>,
  content = '',
) {
  const prices = Object.entries(pricesByTypeId).map(
    ([typeId, price]) =>
      `<Цена><ИдТипаЦены>${typeId}</ИдТипаЦены><ЦенаЗаЕдиницу>${price}</ЦенаЗаЕдиницу></Цена>`,
  );
  return `<Предложение><Ид>${id}</Ид>${content}<Цены>${prices.join('')}</Цены></Предложение>`;
}

export function buildOffers(priceTypeNamesById: Record<string, string>, offers: string[]): string {
  const priceTypes = Object.entries(priceTypeNamesById).map(
    ([id, name]) =>
      `<ТипЦены><Ид>${id}</Ид><Наименование>${name}</Наименование><Валюта>руб</Валюта></ТипЦены>`,
  );
  return buildDocument(`<ПакетПредложений><ТипыЦен>${priceTypes.join('')}</ТипыЦен><Предложения>
${offers.join('\n')}
</Предложения></ПакетПредложений>`);
}

/** Two products with two price types, so that their prices are held until one is chosen. */
export const SAMPLE_FILES = {
  'import0_1.xml': buildCatalogue([
    buildProductElement(
      'tea',
      'Чай чёрный, 100 г',
      '<Штрихкод>4600000000015</Штрихкод><БазоваяЕдиница>шт</БазоваяЕдиница>',
    ),
    buildProductElement('honey', 'Мёд цветочный, 250 г', '<Артикул>HN-250</Артикул>'),
  ]),
  'offers0_1.xml': buildOffers({ cost: 'Закупочная', wholesale: 'Оптовая' }, [
    buildOfferElement('tea', { cost: '30', wholesale: '45.50' }),
    buildOfferElement('honey', { cost: '120', wholesale: '189' }),
  ]),
};
