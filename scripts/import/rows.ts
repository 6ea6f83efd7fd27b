import { z } from 'zod';
import { fieldsOf } from '../../domain/records/documents';
import { lenientId } from '../../domain/records/lenient';
import type { Fields } from '../../domain/stored';
import { BadCell, tidyCell } from './cells';
import type { Columns } from './columns';
import { requiredFields, type Kind } from './kinds';
import { explainPosition, findCoordinates } from './position';
import { inPlainWords, quote, type Problem } from './problems';
import type { Table, TableRow } from './table';

export interface Row {
  number: number;
  id: string;
  /** Only those that the file gives a value. */
  fields: Fields;
}

/** Reads a table's rows through the schema of their kind. */
export class RowReader {
  private readonly required: string[];
  private readonly schemas = new Map<string, z.core.$ZodType>();

  constructor(
    private readonly kind: Kind,
    private readonly table: Table,
    private readonly columns: Columns,
  ) {
    this.required = requiredFields(kind);
    for (const [field, schema] of Object.entries<z.ZodType>({ ...fieldsOf(kind.schema), id: lenientId })) {
      // The app does without a detail that it cannot read. Here the operator is told of it.
      this.schemas.set(field, schema instanceof z.ZodCatch ? schema.unwrap() : schema);
    }
  }

  read({ number, cells, fault }: TableRow): Row | Problem[] {
    if (fault) return [{ row: number, cause: fault }];
    const { values, causes } = this.readCells(cells);
    if (causes.size > 0) return [...causes].map(([field, cause]) => ({ row: number, field, cause }));

    const { defaults, exclusive = [], makeId, schema } = this.kind;
    const { id = makeId?.(values, number), ...fields } = values;
    const [first, second] = exclusive.filter((field) => field in fields);
    if (second) return [{ row: number, field: second, cause: `cannot be given together with ${first}` }];
    if (first) for (const field of exclusive) fields[field] ??= null;

    const { error } = schema.safeParse({ ...defaults, ...fields, id });
    if (error) return error.issues.map(({ path, message }) => ({ row: number, field: path.join(), cause: message }));
    return { number, id: String(id), fields };
  }

  private readCells(cells: unknown[]): { values: Fields; causes: Map<string, string> } {
    const given: Fields = {};
    for (const [field, place] of this.columns) given[field] = cells[place];
    Object.assign(given, findCoordinates(given));

    const values: Fields = {};
    const causes = new Map<string, string>();
    for (const field in this.kind.fields) {
      try {
        const cell = tidyCell(given[field]);
        if (cell !== undefined) values[field] = this.readValue(field, cell);
        else if (this.required.includes(field)) causes.set(field, 'has no value');
      } catch (error) {
        if (!(error instanceof BadCell)) throw error;
        causes.set(field, `${quote(given[field])} ${error.message}`);
      }
    }

    const ofPosition = (causes.has('lat') || causes.has('lng')) && explainPosition(given);
    if (ofPosition) {
      causes.set('lat', ofPosition);
      causes.delete('lng');
    }
    return { values, causes };
  }

  private readValue(field: string, cell: unknown): unknown {
    const value = this.kind.fields[field]?.(cell, this.table);
    const { data, error } = z.safeParse(this.schemas.get(field) ?? z.never(), value);
    if (error?.issues[0]) throw new BadCell(inPlainWords(error.issues[0]));
    return data;
  }
}
