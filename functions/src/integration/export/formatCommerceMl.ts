import { getDay, getTimeOfDay } from '@shelfroute/core/days';
import { toDecimalText } from '@shelfroute/core/money';
import { type IntegrationSettings, selectPriceType } from '@shelfroute/core/records/integration';
import { findUnitCode } from '@shelfroute/importers/commerceml/units';
import { sumBy } from 'es-toolkit';
import { create } from 'xmlbuilder2';

import type { ExportedOrder } from './exportedRecords';

// The order of keys is the order of elements that the CommerceML 2.10 schema requires.

const NAMESPACE = 'urn:1C.ru:commerceml_2';
const MAX_NAME_LENGTH = 255;
const VAT_NAME = 'НДС';

/** Escapes `&` twice: xmlbuilder2 decodes the entities of its input, and writes any that remain as is. */
function toXmlText(text: string): string {
  return text.slice(0, MAX_NAME_LENGTH).replaceAll('&', '&amp;amp;');
}

/** Returns the `Налоги` of `amountsCents`, whose VAT is rounded line by line. */
function buildTaxes(amountsCents: number[], settings: IntegrationSettings) {
  const rate = settings.vat_rate;
  if (rate === null) return undefined;
  const isIncluded = selectPriceType(settings)?.includes_vat ?? true;
  const divisor = isIncluded ? 100 + rate : 100;
  const vatCents = sumBy(amountsCents, (cents) => Math.round((cents * rate) / divisor));
  return {
    Налог: {
      Наименование: VAT_NAME,
      УчтеноВСумме: isIncluded,
      Сумма: toDecimalText(vatCents),
      Ставка: rate,
    },
  };
}

function buildBuyer(outlet: ExportedOrder['outlet']) {
  return {
    Ид: toXmlText(outlet.external_code ?? outlet.id),
    Наименование: toXmlText(outlet.name),
    ОфициальноеНаименование: toXmlText(outlet.legal_name || outlet.name),
    // The schema refuses tax numbers of other lengths, such as those of other countries.
    ИНН: outlet.tax_number?.match(/^\d{10,12}$/)?.[0],
    КПП: outlet.tax_registration_code?.match(/^\w{9}$/)?.[0],
    Адрес: outlet.address ? { Представление: toXmlText(outlet.address) } : undefined,
    Роль: 'Покупатель',
  };
}

function buildLine(line: ExportedOrder['lines'][number], settings: IntegrationSettings) {
  const unit = line.unit || 'шт';
  const { vat_rate, unit_names_by_code } = settings;
  return {
    Ид: toXmlText(line.external_code ?? line.product_id),
    Артикул: toXmlText(line.sku),
    Наименование: toXmlText(line.name),
    БазоваяЕдиница: {
      '@Код': findUnitCode(unit, unit_names_by_code),
      '@НаименованиеПолное': toXmlText(unit),
      '#': toXmlText(unit),
    },
    СтавкиНалогов:
      vat_rate === null
        ? undefined
        : { СтавкаНалога: { Наименование: VAT_NAME, Ставка: vat_rate } },
    ЦенаЗаЕдиницу: toDecimalText(line.unit_price_cents),
    Количество: line.quantity,
    Сумма: toDecimalText(line.total_cents),
    Налоги: buildTaxes([line.total_cents], settings),
  };
}

function buildDocument(order: ExportedOrder, settings: IntegrationSettings, timeZone: string) {
  const instant = Date.parse(order.ordered_at);
  const lines = order.lines.map((line) => buildLine(line, settings));
  return {
    Ид: order.id,
    Номер: order.number,
    Дата: getDay(instant, timeZone),
    ХозОперация: 'Заказ товара',
    Роль: 'Продавец',
    Валюта: toXmlText(selectPriceType(settings)?.currency ?? order.currency),
    Курс: 1,
    Сумма: toDecimalText(order.total_cents),
    Контрагенты: { Контрагент: buildBuyer(order.outlet) },
    Время: `${getTimeOfDay(instant, timeZone)}:00`,
    Комментарий: toXmlText(`Shelfroute: ${order.worker.name}`),
    Налоги: buildTaxes(
      order.lines.map((line) => line.total_cents),
      settings,
    ),
    Товары: lines.length > 0 ? { Товар: lines } : undefined,
  };
}

export function formatCommerceMl(
  orders: ExportedOrder[],
  settings: IntegrationSettings,
  timeZone: string,
): string {
  const now = Date.now();
  const root = {
    '@xmlns': NAMESPACE,
    '@ВерсияСхемы': '2.10',
    '@ДатаФормирования': `${getDay(now, timeZone)}T${getTimeOfDay(now, timeZone)}:00`,
    Документ: orders.map((order) => buildDocument(order, settings, timeZone)),
  };
  const options = { version: '1.0', encoding: 'UTF-8', invalidCharReplacement: '' } as const;
  return create(options, { КоммерческаяИнформация: root }).end({ prettyPrint: true });
}
