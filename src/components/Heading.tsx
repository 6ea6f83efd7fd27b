import type { ReactNode } from 'react';
import { Text } from './Text';

export function Heading({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" aria-level={2} bold>
      {children}
    </Text>
  );
}
