import type { PriceType } from '@shelfroute/core/records/integration';

import { InputError, type ReadError, toReadError, truncateValue } from '../errors';
import { MAX_ROW_COUNT } from '../limits';
import { addItem, type CatalogueItem, isEmptyItem } from './catalogueItem';
import type { ByteChunks } from './decodeChunks';
import { readItem } from './readItem';
import { findChild, getChildText, streamElements, type XmlElement } from './streamElements';

export interface CommerceMlFile {
  items: CatalogueItem[];
  /** The declared types. A price may refer to one that another file declares. */
  priceTypes: PriceType[];
  unitNamesByCode: Record<string, string>;
  /** `rowNumber` is the line of an invalid item, or null for a fault of the whole file. */
  errors: ReadError[];
}

async function readContent(chunks: ByteChunks): Promise<CommerceMlFile> {
  const itemsByCode = new Map<string, CatalogueItem>();
  const file: CommerceMlFile = { items: [], priceTypes: [], unitNamesByCode: {}, errors: [] };

  function handleItem(element: XmlElement): void {
    if (itemsByCode.size + file.errors.length >= MAX_ROW_COUNT)
      throw new InputError('too_many_rows', { max_row_count: MAX_ROW_COUNT });
    // V8 keeps a whole chunk alive for each substring of it. A clone has strings of its own.
    try {
      const item = readItem(element);
      if (!isEmptyItem(item)) addItem(itemsByCode, structuredClone(item));
    } catch (error) {
      file.errors.push(structuredClone(toReadError(error, element.lineNumber)));
    }
  }

  function handlePriceType(element: XmlElement): void {
    const id = getChildText(element, 'Ид');
    if (!id) return;
    file.priceTypes.push({
      id,
      name: truncateValue(getChildText(element, 'Наименование') ?? id),
      currency: getChildText(element, 'Валюта') ?? null,
      includes_vat: getChildText(findChild(element, 'Налог'), 'УчтеноВСумме') !== 'false',
    });
  }

  function handleUnit(element: XmlElement): void {
    const code = getChildText(element, 'Код') ?? getChildText(element, 'Ид');
    const name =
      getChildText(element, 'НаименованиеКраткое') ?? getChildText(element, 'НаименованиеПолное');
    if (code && name) file.unitNamesByCode[code] = name;
  }

  await streamElements(chunks, {
    'Товары/Товар': handleItem,
    'Предложения/Предложение': handleItem,
    'ТипыЦен/ТипЦены': handlePriceType,
    'ЕдиницыИзмерения/ЕдиницаИзмерения': handleUnit,
    // The lines of an order are also `Товары/Товар`, and are not catalogue data.
    'КоммерческаяИнформация/Документ': () => {},
    'Контейнер/Документ': () => {},
  });
  return { ...file, items: [...itemsByCode.values()] };
}

/** Reads a catalogue, offers, prices or stock file. A malformed file has one error and no content. */
export async function readCommerceMl(chunks: ByteChunks): Promise<CommerceMlFile> {
  try {
    return await readContent(chunks);
  } catch (error) {
    return { items: [], priceTypes: [], unitNamesByCode: {}, errors: [toReadError(error, null)] };
  }
}

/** Returns `knownTypes` with those that `file` declares, and those that its prices only refer to. */
export function mergePriceTypes(knownTypes: PriceType[], file: CommerceMlFile): PriceType[] {
  const typesById = new Map([...knownTypes, ...file.priceTypes].map((type) => [type.id, type]));
  for (const id of file.items.flatMap((item) => Object.keys(item.centsByPriceTypeId))) {
    if (!typesById.has(id)) typesById.set(id, { id, name: id, currency: null, includes_vat: true });
  }
  return [...typesById.values()];
}
