// Amounts are stored and passed in THB. All arithmetic on them is here, in whole satang.

export function toSatang(thb: number): number {
  return Math.round(thb * 100);
}

export function toThb(satang: number): number {
  return satang / 100;
}

export function sumThb(...amounts: number[]): number {
  return toThb(amounts.reduce((total, thb) => total + toSatang(thb), 0));
}

/** What is left of `thb` after `takenThb`, and never less than nothing. */
export function remainderThb(thb: number, takenThb: number): number {
  return toThb(Math.max(0, toSatang(thb) - toSatang(takenThb)));
}

export function timesThb(thb: number, count: number): number {
  return toThb(toSatang(thb) * count);
}

export function shareThb(thb: number, parts: number): number {
  return toThb(Math.round(toSatang(thb) / parts));
}

export function sameThb(a: number, b: number): boolean {
  return toSatang(a) === toSatang(b);
}

export function withThousands(value: number, decimals: number): string {
  return value.toFixed(decimals).replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}

export function formatThb(thb: number): string {
  return `${withThousands(sumThb(thb), 2)} THB`;
}
