import type { StockReport } from '../stations/station';

// Ages are shown in minutes, and coarse ones compress well.
const STEP_MS = 10_000;

/** The stock of a part's stations, in the order of its rows. */
export interface PartStock {
  charged: (number | null)[];
  /** In steps before the head's `readAt`. */
  ages: (number | null)[];
  /** Row numbers. */
  outOfService: number[];
}

const toSteps = (epochMs: number): number => Math.floor(epochMs / STEP_MS);

export function packStock(reports: readonly StockReport[], readAt: number): PartStock {
  return {
    charged: reports.map(({ charged }) => charged),
    ages: reports.map(({ updatedAt }) => (updatedAt === null ? null : toSteps(readAt) - toSteps(updatedAt))),
    outOfService: reports.flatMap(({ isInService }, row) => (isInService ? [] : row)),
  };
}

export function unpackStock({ charged, ages, outOfService }: PartStock, readAt: number): StockReport[] {
  const readStep = toSteps(readAt);
  const outOfServiceRows = new Set(outOfService);
  return ages.map((age, row) => ({
    charged: charged[row] ?? null,
    updatedAt: age === null ? null : (readStep - age) * STEP_MS,
    isInService: !outOfServiceRows.has(row),
  }));
}
