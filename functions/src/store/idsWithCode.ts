import type { Query } from 'firebase-admin/firestore';
import { bareCode } from '../../../domain/codes';
import { storedForms } from './storedForms';

const MAX_MATCHES = 5;
const MAX_SEEKS = 100;
const SEPARATORS = [' ', '-', '.', '_'];

/** The first text after `stored`, in sort order, that could begin a code whose bare form is `bare`. */
function nextCandidate(stored: string, bare: string): string | null {
  for (let length = stored.length; length >= 0; length--) {
    const head = stored.slice(0, length);
    if (!bare.startsWith(bareCode(head))) continue;
    const [wanted = ''] = bare.slice(bareCode(head).length);
    const next = [...SEPARATORS, wanted, wanted.toLowerCase()].sort().find((each) => each > stored.slice(length));
    if (next) return head + next;
  }
  return null;
}

/**
 * Firestore cannot ignore dashes or letter case, but it keeps the field sorted. So this hops along that order to the
 * places where the code could be, which costs a read or two for each character, however many documents there are.
 */
async function seek(documents: Query, field: string, bare: string): Promise<string[]> {
  const ids: string[] = [];
  let from = nextCandidate('', bare);
  for (let seeks = 0; from !== null && seeks < MAX_SEEKS; seeks++) {
    const [first] = (await documents.where(field, '>=', from).select(field).limit(1).get()).docs;
    if (!first) break;
    if (bareCode(first.get(field)) === bare) ids.push(first.id);
    from = nextCandidate(first.get(field), bare);
  }
  return ids;
}

/** The documents whose field holds this code. A scan matches exactly, and a typed code as `sameCode` has it. */
export async function idsWithCode(documents: Query, field: string, code: string): Promise<string[]> {
  const forms = new Set([code, ...storedForms(bareCode(code))]);
  const { docs } = await documents
    .where(field, 'in', [...forms])
    .select()
    .limit(MAX_MATCHES)
    .get();
  return docs.length > 0 ? docs.map(({ id }) => id) : seek(documents, field, bareCode(code));
}
