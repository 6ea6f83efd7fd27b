import type { z } from 'zod';

export interface Problem {
  row: number;
  /** Absent when the fault is the whole row's. */
  field?: string;
  cause: string;
}

const MAX_QUOTED = 60;
const TYPES: Record<string, string> = { number: 'a number', int: 'a whole number', boolean: 'yes or no' };

export function quote(value: unknown): string {
  const written = JSON.stringify(value ?? null);
  return written.length > MAX_QUOTED ? `${written.slice(0, MAX_QUOTED)}…` : written;
}

/** What a schema found wrong, worded to follow the value. */
export function inPlainWords(issue: z.core.$ZodIssue): string {
  switch (issue.code) {
    case 'invalid_type':
      return `is not ${TYPES[issue.expected] ?? 'text'}`;
    case 'too_big':
      if (issue.origin === 'string') return `is longer than ${issue.maximum} characters`;
      return issue.origin === 'array' ? `has more than ${issue.maximum} entries` : `is more than ${issue.maximum}`;
    case 'too_small':
      return issue.origin === 'string' ? 'has an empty entry' : `is less than ${issue.minimum}`;
    case 'invalid_value':
      return `is not one of ${issue.values.join(', ')}`;
    default:
      return issue.message.replace(/^not /, 'is not ');
  }
}
