import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PackName } from '../../domain/packs/head';

// Android gives the app 6 MB in all. These hold about 25,000 stations and 20,000 landmarks.
const LIMIT_BYTES: Record<PackName, number> = { stations: 2_700_000, landmarks: 1_100_000 };

const ROOM_KEPT_FOR_PACKED = 500_000;

/** Base64 has no brackets. */
export const isPlain = (text: string): boolean => text.startsWith('[');
// About half of a plain part is Thai, at three bytes a letter.
const sizeOf = (text: string): number => text.length * (isPlain(text) ? 2 : 1);

/** A pack on the device. Each part has a row, so a full device still keeps some. */
class SavedPack {
  /** The size of each saved part, nearest the rider first. */
  private sizes = new Map<string, number>();
  private readonly headKey: string;
  private readonly partPrefix: string;

  /** `lesser` gives up its room before this pack goes without. */
  constructor(
    private readonly name: PackName,
    private readonly lesser?: SavedPack,
  ) {
    this.headKey = `pack/${name}/head`;
    this.partPrefix = `pack/${name}/part/`;
  }

  loadHead(): Promise<string | null> {
    return AsyncStorage.getItem(this.headKey);
  }

  async partIds(): Promise<string[]> {
    const keys = await AsyncStorage.getAllKeys();
    return keys.filter((key) => key.startsWith(this.partPrefix)).map((key) => key.slice(this.partPrefix.length));
  }

  async loadPart(id: string): Promise<string | null> {
    const text = await AsyncStorage.getItem(this.partPrefix + id);
    if (text !== null) this.sizes.set(id, sizeOf(text));
    return text;
  }

  async saveHead(packed: string): Promise<void> {
    while (!(await trySaving(this.headKey, packed))) if (!(await this.dropFarthestPart())) return;
  }

  /** Takes five times the room of `savePart`, so nothing is given up for it. Resolves to whether it was saved. */
  async savePlainPart(id: string, rows: readonly unknown[]): Promise<boolean> {
    const json = JSON.stringify(rows);
    if (this.bytes() + sizeOf(json) > LIMIT_BYTES[this.name] - ROOM_KEPT_FOR_PACKED) return false;
    const isSaved = await trySaving(this.partPrefix + id, json);
    if (isSaved) this.sizes.set(id, sizeOf(json));
    return isSaved;
  }

  /** Gives up parts that come after this one in `nearestFirst` to make room. Resolves to whether it was saved. */
  async savePart(id: string, packed: string, nearestFirst: readonly string[]): Promise<boolean> {
    const toKeep = nearestFirst.slice(0, nearestFirst.indexOf(id));
    this.sortBy(nearestFirst);
    while (this.bytes() + packed.length > LIMIT_BYTES[this.name]) if (!(await this.dropOwnPart(toKeep))) return false;
    while (!(await trySaving(this.partPrefix + id, packed))) if (!(await this.dropFarthestPart(toKeep))) return false;
    this.sizes.set(id, packed.length);
    this.sortBy(nearestFirst);
    return true;
  }

  async removeParts(ids: readonly string[]): Promise<void> {
    if (ids.length === 0) return;
    ids.forEach((id) => this.sizes.delete(id));
    await AsyncStorage.multiRemove(ids.map((id) => this.partPrefix + id));
  }

  /** Resolves to false when there is nothing more to give up. */
  async dropFarthestPart(toKeep: readonly string[] = []): Promise<boolean> {
    return (await this.lesser?.dropFarthestPart()) || this.dropOwnPart(toKeep);
  }

  private async dropOwnPart(toKeep: readonly string[]): Promise<boolean> {
    const ids = new Set([...this.sizes.keys(), ...(await this.partIds())]);
    const farthest = [...ids].filter((id) => !toKeep.includes(id)).slice(-1);
    await this.removeParts(farthest);
    return farthest.length > 0;
  }

  private bytes(): number {
    return [...this.sizes.values()].reduce((sum, size) => sum + size, 0);
  }

  private sortBy(nearestFirst: readonly string[]): void {
    const rank = (id: string): number => (nearestFirst.includes(id) ? nearestFirst.indexOf(id) : nearestFirst.length);
    this.sizes = new Map([...this.sizes].sort(([a], [b]) => rank(a) - rank(b)));
  }
}

function trySaving(key: string, value: string): Promise<boolean> {
  return AsyncStorage.multiSet([[key, value]]).then(
    () => true,
    () => false,
  );
}

export type { SavedPack };

export function openSavedPacks(): Record<PackName, SavedPack> {
  const landmarks = new SavedPack('landmarks');
  return { landmarks, stations: new SavedPack('stations', landmarks) };
}

export const savedPacks = openSavedPacks();
