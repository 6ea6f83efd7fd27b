import type { Reminders } from '../types/reminders';

/** Browsers cannot schedule notifications. */
export const reminders: Reminders | null = null;
