import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const SCHEMAS = join(__dirname, '../domain/records');

/** Changes whenever a record's schema does, so that nobody has to remember to raise a number. */
export function schemaDigest(): string {
  const hash = createHash('sha256');
  for (const name of readdirSync(SCHEMAS).sort()) hash.update(readFileSync(join(SCHEMAS, name)));
  return hash.digest('base64url');
}
