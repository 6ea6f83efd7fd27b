import { format } from 'node:util';

const FROM_STACK_NAVIGATOR = 'InteractionManager has been deprecated';
const complaints = [];

export function collectComplaints() {
  for (const level of ['error', 'warn']) console[level] = (...parts) => complaints.push(format(...parts));
}

/** The errors and warnings logged so far. Any that a test does not take fails it. */
export const takeComplaints = () => complaints.splice(0).filter((text) => !text.startsWith(FROM_STACK_NAVIGATOR));
