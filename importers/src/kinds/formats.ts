import type { OutletImportRecord, ProductImportRecord } from '@shelfroute/core/records/import';

import { type OutletField, outletFormat } from './outlets';
import { type ProductField, productFormat } from './products';
import { type TaskField, taskFormat, type TaskImportRecord } from './tasks';
import type { RecordFormat } from './types';

export const IMPORT_KINDS = ['products', 'outlets', 'tasks'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export interface ImportFields {
  products: ProductField;
  outlets: OutletField;
  tasks: TaskField;
}

export type ImportField = ImportFields[ImportKind];

export interface ImportRecords {
  products: ProductImportRecord;
  outlets: OutletImportRecord;
  tasks: TaskImportRecord;
}

export const RECORD_FORMATS: {
  [Kind in ImportKind]: RecordFormat<ImportFields[Kind], ImportRecords[Kind]>;
} = { products: productFormat, outlets: outletFormat, tasks: taskFormat };

export function listFields<Kind extends ImportKind>(kind: Kind): ImportFields[Kind][] {
  return Object.keys(RECORD_FORMATS[kind].headersByField) as ImportFields[Kind][];
}
