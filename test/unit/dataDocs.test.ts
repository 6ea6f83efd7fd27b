import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { landmarkSchema } from '../../domain/packs/landmarks';
import { LANDMARK_KINDS } from '../../domain/places/landmark';
import { RECORD_SCHEMAS } from '../../domain/records';
import { fieldsOf } from '../../domain/records/documents';
import { SCHEMAS } from '../../functions/src/store/collections';
import { KINDS } from '../../scripts/import/kinds';

const page = readFileSync('docs/data.md', 'utf8');
const namesIn = (text) => [...text.matchAll(/`(\w+)`/g)].map(([, name]) => name);
const sectionOf = (collection) => page.split(/^#+ /m).find((section) => section.startsWith(`\`${collection}\``)) ?? '';

/** The fields in the collection's table, or those whose second cell is `mark`. */
function listedFields(collection, mark) {
  const rows = [...sectionOf(collection).matchAll(/^\|(.*?)\|(.*?)\|/gm)];
  return rows.flatMap(([, fields, second]) => (!mark || second.trim() === mark ? namesIn(fields) : [])).sort();
}

function wordsOf(schema) {
  const wrapped = schema.def.innerType ?? schema.def.out;
  if (wrapped) return wordsOf(wrapped);
  return schema.def.type === 'enum' ? schema.options : [];
}

const serversOwn = namesIn(page.split('\n').find((line) => line.includes('Server, for itself')));
const described = Object.entries({ ...SCHEMAS, ...RECORD_SCHEMAS, landmarks: landmarkSchema }).filter(
  ([collection]) => !serversOwn.includes(collection),
);
const fieldsIn = (schema) => Object.entries(fieldsOf(schema)).filter(([field]) => field !== 'id');
const sortedNames = (fields) => fields.map(([field]) => field).sort();

describe('docs/data.md', () => {
  it.each(described)('lists exactly the fields of %s, and the words that they can hold', (collection, schema) => {
    expect(listedFields(collection)).toEqual(sortedNames(fieldsIn(schema)));
    expect(namesIn(page)).toEqual(expect.arrayContaining(fieldsIn(schema).flatMap(([, field]) => wordsOf(field))));
  });

  it.each(KINDS)('says which fields of $collection are needed, and which the server owns', (kind) => {
    const needed = fieldsIn(kind.schema).filter(([, field]) => !field.safeParse(undefined).success);
    const notImported = fieldsIn(kind.schema).filter(([field]) => !(field in kind.fields) && field !== 'updatedAt');
    expect(listedFields(kind.collection, 'Yes')).toEqual(sortedNames(needed));
    expect(listedFields(kind.collection, "Server's")).toEqual(sortedNames(notImported));
  });

  it('lists every kind of landmark', () => {
    expect(namesIn(sectionOf('landmarks'))).toEqual(expect.arrayContaining([...LANDMARK_KINDS]));
  });
});
