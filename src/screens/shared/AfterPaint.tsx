import { useEffect, useState, type ReactNode } from 'react';
import { afterPaint } from '../../services/scheduling';

/** Mounts its children a frame late, so that what the rider came for does not wait for them. */
export function AfterPaint({ children }: { children: ReactNode }): ReactNode {
  const [hasPainted, setPainted] = useState(false);
  useEffect(() => afterPaint(() => setPainted(true)), []);
  return hasPainted && children;
}
