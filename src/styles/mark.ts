/** The PaiTor mark on a 100 × 100 grid: a battery that holds two chevrons, for "keep going". */
export const MARK = {
  path: 'M27 31h39a9 9 0 0 1 9 9v20a9 9 0 0 1-9 9H27a9 9 0 0 1-9-9V40a9 9 0 0 1 9-9zM84 45v10M35 42l8 8-8 8M51 42l8 8-8 8',
  strokeWidth: 6,
  cornerRadius: 24,
} as const;
