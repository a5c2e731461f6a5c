import type { z } from 'zod';

import { InputError, truncateValue } from '../errors';
import type { Cell, ColumnMapping } from '../table/types';
import { validateRecord } from '../validateRecord';

const EMPTY_VALUE = /^(?:[-–—]*|n\/a|н\/д|null|nan|\\N)$/i;
const FORMULA_ERROR = /^#(?:[A-ZА-Я/0]+[!?]|N\/A|Н\/Д|#+)$/;

/** Gives access to the cells of one row by field, and names the column and value in errors. */
export class RowReader<Field extends string> {
  constructor(
    private readonly headerCells: Cell[],
    private readonly mapping: ColumnMapping<Field>,
    private readonly cells: Cell[],
  ) {}

  hasColumn(field: Field): boolean {
    return this.mapping.includes(field);
  }

  /** Returns undefined when the column is absent or the cell is empty. */
  read<Value>(field: Field, parse: (cell: Cell) => Value): Value | undefined {
    const cell = this.getCell(field);
    if (EMPTY_VALUE.test(String(cell))) return undefined;
    try {
      if (FORMULA_ERROR.test(String(cell))) throw new InputError('formula_error');
      return parse(cell);
    } catch (error) {
      throw error instanceof InputError ? this.addContext(field, error) : error;
    }
  }

  readRequired<Value>(field: Field, parse: (cell: Cell) => Value): Value {
    const value = this.read(field, parse);
    if (value === undefined) throw this.addContext(field, new InputError('missing_value'));
    return value;
  }

  /** The keys of `record` must be fields. */
  validate<Schema extends z.ZodType>(schema: Schema, record: z.input<Schema> & object) {
    return validateRecord(schema, record, (field, error) => this.addContext(field as Field, error));
  }

  private getCell(field: Field): Cell {
    return this.cells[this.mapping.indexOf(field)] ?? '';
  }

  private addContext(field: Field, { code, parameters }: InputError): InputError {
    const column = this.headerCells[this.mapping.indexOf(field)] || field;
    return new InputError(code, {
      ...parameters,
      column,
      value: truncateValue(this.getCell(field)),
    });
  }
}
