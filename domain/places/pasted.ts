import type { Point } from '../geo';
import { tidyTyped } from '../typed-text';

type Pasted =
  | { kind: 'point'; point: Point }
  /** A link that names a place and has no position. */
  | { kind: 'name'; name: string }
  /** A short link, whose place only its server knows. */
  | { kind: 'unreadable link' };

const LONGEST_PASTE = 2000;
const LINK =
  /(?:https?:\/\/|geo:|(?:maps\.app\.)?goo\.gl\/|(?:maps\.)?(?:google|apple)\.[a-z.]{2,6}\/|maps\.apple\/)\S+/i;

const NUMBER = String.raw`\d{1,3}(?:\.\d+)?`;
const ANGLE = String.raw`(${NUMBER}) ?(?:[°º˚] ?(?:(${NUMBER}) ?['′’‘] ?(?:(${NUMBER}) ?(?:["″”“]|['’]{2}) ?)?)?)?`;
const DEGREES = new RegExp(`(?<![\\d.])${ANGLE}([NS])[ ,;]*${ANGLE}([EW])(?![a-z])`, 'i');
const DEGREES_AFTER_SIDE = new RegExp(`(?<![a-z])N ?${ANGLE}[ ,;]*E ?${ANGLE}`, 'i');
const DECIMALS = /(?<![\d.])(-?\d{1,3}\.\d+)°?[ ,;]+(?:(?:lng|lon|long|longitude)[:= ]*)?(-?\d{1,3}\.\d+)(?!\.?\d)/i;

/** The parts of a map link that may hold its place, best first: "@" is only where the map was looking. */
const LINK_PARTS = [
  /^.*!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /\/dir\/.*!1d(?=-?[\d.]+!2d(-?[\d.]+))(-?[\d.]+)/,
  /[?&](?:destination|daddr|coordinate)=([^&]+)/,
  /[?&](?:q|query)=([^&]+)/,
  /\/(?:place|search|dir(?:\/[^/@?]*)*?)\/([^/@?]+)\/?(?:$|@|\?|data=)/,
  /[?&](?:ll|center|sll)=([^&]+)/,
  /[?&]address=([^&]+)/,
  /(?:@|^geo:)([^?/]+)/i,
];

function toPoint(lat: number, lng: number): Point | null {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0) ? { lat, lng } : null;
}

function toAngle([degrees, minutes, seconds, side = '']: (string | undefined)[]): number {
  const angle = Number(degrees) + Number(minutes ?? 0) / 60 + Number(seconds ?? 0) / 3600;
  return /[SW]/i.test(side) ? -angle : angle;
}

function isInThailand({ lat, lng }: Point): boolean {
  return lat > 5 && lat < 21 && lng > 97 && lng < 106;
}

function readPoint(text: string): Point | null {
  const degrees = DEGREES.exec(text);
  if (degrees && /[°º˚.]/.test(degrees[0])) return toPoint(toAngle(degrees.slice(1, 5)), toAngle(degrees.slice(5)));
  const afterSide = DEGREES_AFTER_SIDE.exec(text);
  if (afterSide && /[°º˚.]/.test(afterSide[0]))
    return toPoint(toAngle(afterSide.slice(1, 4)), toAngle(afterSide.slice(4)));

  const [pair, first, second] = DECIMALS.exec(text) ?? [];
  if (!pair) return null;
  // GeoJSON and some delivery apps put the longitude first.
  const point = toPoint(Number(first), Number(second)) ?? toPoint(Number(second), Number(first));
  // "8.30 17.00" is more likely to be opening hours than a spot in Chad.
  return point && (isInThailand(point) || /\.\d{3}.*\.\d{3}/.test(pair)) ? point : null;
}

function decode(part: string): string {
  try {
    return decodeURIComponent(part.replace(/\+/g, ' '));
  } catch {
    // The link was cut off inside an escape.
    return '';
  }
}

function readLink(link: string): Pasted {
  const parts = LINK_PARTS.map((pattern) => decode(pattern.exec(link)?.slice(1).join(',') ?? ''));
  const point = parts.map(readPoint).find(Boolean);
  if (point) return { kind: 'point', point };
  const name = parts.find((part) => /[a-zก-ฮ]{2}/i.test(part) && !part.includes(':'));
  return name ? { kind: 'name', name } : { kind: 'unreadable link' };
}

/** Reads coordinates or a map link out of a message. Null for ordinary text. */
export function readPasted(query: string): Pasted | null {
  if (!/\d[.°º˚]|[:/]/.test(query) && !/[๐-๙]/.test(query)) return null;
  const text = tidyTyped(query.slice(0, LONGEST_PASTE));
  const link = LINK.exec(text)?.[0];
  const fromLink = link ? readLink(link) : null;
  if (fromLink?.kind === 'point') return fromLink;
  const point = readPoint(text.replace(LINK, ' '));
  return point ? { kind: 'point', point } : fromLink;
}
