import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

/** JSON, deflated, in base64. The same text is stored in Firestore, sent to the phone and saved on it. */
export function pack(value: unknown): string {
  return btoa(strFromU8(deflateSync(strToU8(JSON.stringify(value))), true));
}

export function unpack<Value>(packed: string): Value {
  return JSON.parse(strFromU8(inflateSync(strToU8(atob(packed), true)))) as Value;
}
