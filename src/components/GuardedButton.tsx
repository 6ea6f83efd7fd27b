import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { Button } from './Button';

const GUARD_MS = 800;

/**
 * For what costs money or cannot be undone. It takes no tap just after it appears or its label changes, since that
 * tap was meant for the button that stood in its place.
 */
export function GuardedButton(props: ComponentProps<typeof Button>): ReactNode {
  const [readyLabel, setReadyLabel] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setReadyLabel(props.label), GUARD_MS);
    return () => clearTimeout(timer);
  }, [props.label]);
  return <Button {...props} isInert={readyLabel !== props.label} />;
}
