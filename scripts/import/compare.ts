import type { Firestore } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import type { Fields } from '../../domain/stored';
import { KINDS, type Kind } from './kinds';
import { quote, type Problem } from './problems';
import { Project, type Documents, type StoredDocument } from './project';
import { uniqueKey } from './read';
import type { Row } from './rows';
import { ImportError } from './table';

/** Its `fields` are only those that differ. */
export interface Change extends Row {
  stored: StoredDocument;
}

export interface Comparison {
  added: Row[];
  changed: Change[];
  unchanged: Row[];
  /** They differ, but belong to a rental in progress. */
  inUse: Change[];
  /** Their `fields` are the locations and readings that differ, and stay as they are stored. */
  kept: Change[];
  problems: Problem[];
  /** References to a kind that is imported later. They stop nothing. */
  warnings: Problem[];
}

function differences(fields: Fields, stored: Fields): Fields {
  return Object.fromEntries(
    Object.entries(fields).filter(([field, value]) => !isDeepStrictEqual(value, stored[field] ?? null)),
  );
}

/** Those of `fields` that would replace a stored location or reading. */
function liveAmong(fields: Fields, { live = [], exclusive = [] }: Kind, stored: Fields): Fields {
  const hasValue = (field: string): boolean => (stored[field] ?? '') !== '';
  // A battery on a bike has no station, and does not lack one.
  const isKnown = (field: string): boolean => (exclusive.includes(field) ? exclusive.some(hasValue) : hasValue(field));
  return Object.fromEntries(Object.entries(fields).filter(([field]) => live.includes(field) && isKnown(field)));
}

async function checkReferences(project: Project, kind: Kind, rows: Row[], found: Comparison): Promise<void> {
  for (const [field, target] of Object.entries(kind.references ?? {})) {
    const targets = await project.documents(target);
    // A battery and its bike name each other, and one of them has to be first.
    const comesLater = KINDS.indexOf(target) > KINDS.indexOf(kind);
    for (const { number, fields } of rows) {
      if (!fields[field] || targets.has(String(fields[field]))) continue;
      const cause = `${quote(fields[field])} is not the id of any of the project's ${target.name}`;
      if (comesLater) found.warnings.push({ row: number, field, cause: `${cause} yet` });
      else found.problems.push({ row: number, field, cause: `${cause}; import those first` });
    }
  }
}

/** Rows that would take a code which another document keeps. */
function findTakenCodes({ unique = [] }: Kind, writes: Row[], documents: Documents): Problem[] {
  const written = new Map(writes.map(({ id, fields }) => [id, fields]));
  return unique.flatMap((field) => {
    const keepers = new Map<string, string>();
    for (const [id, { fields }] of documents) {
      if (fields[field] && written.get(id)?.[field] === undefined) keepers.set(uniqueKey(field, fields[field]), id);
    }
    return writes.flatMap(({ number, fields }) => {
      const keeper = fields[field] && keepers.get(uniqueKey(field, fields[field]));
      return keeper ? { row: number, field, cause: `${quote(fields[field])} already belongs to ${quote(keeper)}` } : [];
    });
  });
}

function without<Kept extends Row>(rows: Kept[], problems: Problem[]): Kept[] {
  const bad = new Set(problems.map(({ row }) => row));
  return rows.filter(({ number }) => !bad.has(number));
}

/** Holds a file's rows against a project. It writes nothing. */
export async function compareRows(db: Firestore, kind: Kind, rows: Row[], overwritesLive = false): Promise<Comparison> {
  const project = new Project(db);
  const documents = await project.documents(kind);
  const idsInUse = await project.idsInUse(kind);
  const found: Comparison = { added: [], changed: [], unchanged: [], inUse: [], kept: [], problems: [], warnings: [] };
  await checkReferences(project, kind, rows, found);

  for (const row of without(rows, found.problems)) {
    const stored = documents.get(row.id);
    if (!stored) {
      found.added.push(row);
      continue;
    }
    const differing = differences(row.fields, stored.fields);
    const kept = overwritesLive ? {} : liveAmong(differing, kind, stored.fields);
    const fields = Object.fromEntries(Object.entries(differing).filter(([field]) => !(field in kept)));
    if (Object.keys(kept).length > 0) found.kept.push({ ...row, fields: kept, stored });
    if (Object.keys(fields).length === 0) found.unchanged.push(row);
    else if (idsInUse.has(row.id)) found.inUse.push({ ...row, fields, stored });
    else found.changed.push({ ...row, fields, stored });
  }

  // A row that is refused keeps its old codes, which another row may have counted on.
  for (;;) {
    const taken = findTakenCodes(kind, [...found.added, ...found.changed], documents);
    if (taken.length === 0) break;
    found.problems = found.problems.concat(taken);
    found.added = without(found.added, taken);
    found.changed = without(found.changed, taken);
  }

  const total = documents.size + found.added.length;
  if (found.added.length > 0 && total > (kind.maxDocuments ?? Infinity)) {
    throw new ImportError(`That would make ${total} ${kind.name}, and the limit is ${kind.maxDocuments}.`);
  }
  return found;
}
