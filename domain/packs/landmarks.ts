import { z } from 'zod';
import type { Landmark } from '../places/landmark';
import { lenientText, withPosition } from '../records/lenient';

/** How many landmarks an operator may add to the built-in ones. */
export const MAX_LANDMARKS = 20_000;
const MAX_OTHER_NAMES = 20;

const name = lenientText(z.string().min(1).max(300));
const detail = name.optional().catch(undefined);

export const landmarkSchema = withPosition({
  kind: lenientText(z.string().toLowerCase().min(1).max(40)).catch('place'),
  name,
  nameEn: detail,
  otherNames: z.array(name).max(MAX_OTHER_NAMES).optional().catch(undefined),
  area: detail,
  areaEn: detail,
}) satisfies z.ZodType<Landmark>;
