import AsyncStorage from '@react-native-async-storage/async-storage';
import { savedPacks } from './SavedPack';

const FORMAT_VERSION = 1;
const PREFIX = 'saved/';
// Android cannot read back a row over 2 MB.
const CHUNK_BYTES = 250_000;
const DEFAULT_LIMIT_BYTES = 150_000;

interface SavedCopy<Item, Notes> {
  items: Item[];
  notes: Notes;
  /** False when the end of the list did not fit. */
  whole: boolean;
}

interface Head<Notes> {
  version: number;
  /** Ties the chunks to this head, so that a write that was cut short cannot mix two copies. */
  stamp: number;
  chunks: number;
  whole: boolean;
  notes: Notes;
}

const encoder = new TextEncoder();
const chunkKey = (name: string, index: number): string => `${PREFIX}${name}#${index}`;

// One queue, so that a slow save cannot land after the sign-out that should remove it.
let queue: Promise<unknown> = Promise.resolve();
function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  const result = queue.then(work);
  queue = result.catch(() => undefined);
  return result;
}

function cutIntoChunks(items: readonly unknown[], limitBytes: number): { chunks: string[][]; bytes: number } {
  const chunks: string[][] = [];
  let bytes = 0;
  for (const item of items) {
    const text = JSON.stringify(item);
    const size = encoder.encode(text).length + 1;
    if (bytes + size > limitBytes) break;
    if (bytes >= chunks.length * CHUNK_BYTES) chunks.push([]);
    chunks.at(-1)?.push(text);
    bytes += size;
  }
  return { chunks, bytes };
}

async function removeKeys(isUnwanted: (key: string) => boolean): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter(isUnwanted);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

async function write(name: string, items: readonly unknown[], notes: unknown, limitBytes: number): Promise<boolean> {
  const { chunks, bytes } = cutIntoChunks(items, limitBytes);
  const whole = chunks.flat().length === items.length;
  const head: Head<unknown> = { version: FORMAT_VERSION, stamp: Math.random(), chunks: chunks.length, whole, notes };
  const rows = chunks.map((chunk, index): [string, string] => [
    chunkKey(name, index),
    `[${head.stamp},${chunk.join()}]`,
  ]);
  try {
    await AsyncStorage.multiSet([...rows, [PREFIX + name, JSON.stringify(head)]]);
    await removeKeys((key) => key.startsWith(`${PREFIX}${name}#`) && !rows.some(([kept]) => kept === key));
    return whole;
  } catch (error) {
    // Stations and landmarks can be fetched again, so they give way to the rider's own records.
    if (await savedPacks.stations.dropFarthestPart().catch(() => false)) return write(name, items, notes, limitBytes);
    if (bytes > DEFAULT_LIMIT_BYTES) return write(name, items, notes, bytes / 2);
    console.warn(`Could not save ${name}`, error);
    return false;
  }
}

/** Saves as many of the first items as fit, and resolves to whether that was all of them. */
export function saveCopy(
  name: string,
  items: readonly unknown[],
  options: { notes?: unknown; limitBytes?: number } = {},
): Promise<boolean> {
  return inTurn(() => write(name, items, options.notes ?? null, options.limitBytes ?? DEFAULT_LIMIT_BYTES));
}

async function read<Item, Notes>(name: string): Promise<SavedCopy<Item, Notes> | null> {
  const head = JSON.parse((await AsyncStorage.getItem(PREFIX + name)) ?? 'null') as Head<Notes> | null;
  if (head?.version !== FORMAT_VERSION) return null;
  const rows = await Promise.all(
    Array.from({ length: head.chunks }, (_, index) => AsyncStorage.getItem(chunkKey(name, index))),
  );
  const chunks = rows
    .map((row) => JSON.parse(row ?? '[]') as [number, ...Item[]])
    .filter(([stamp]) => stamp === head.stamp);
  const items = chunks.flatMap((chunk) => chunk.slice(1) as Item[]);
  return { items, notes: head.notes, whole: head.whole && chunks.length === head.chunks };
}

export function loadCopy<Item, Notes = null>(name: string): Promise<SavedCopy<Item, Notes> | null> {
  return inTurn(() => read<Item, Notes>(name)).catch((error: unknown) => {
    console.warn(`Could not open ${name}`, error);
    return null;
  });
}

export function removeCopies(namePrefix: string): Promise<void> {
  return inTurn(() => removeKeys((key) => key.startsWith(PREFIX + namePrefix)));
}
