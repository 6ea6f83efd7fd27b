import type { Adapters } from './context';

/** The secrets in Secret Manager that `adapters` reads from process.env. */
export const SECRET_NAMES: string[] = [];

/** The operator returns their gateway and senders here (docs/deploying.md). What needs a missing one is refused. */
export function adapters(): Adapters {
  return {};
}
