import type { ComponentProps, ReactNode } from 'react';
import type { Point } from '../../../domain/geo';
import { Button } from '../../components/Button';
import { useDirections } from '../../hooks/useDirections';
import { useText } from '../../i18n/useText';

type Props = { to: Point } & Pick<ComponentProps<typeof Button>, 'kind' | 'icon' | 'style' | 'maxFontSizeMultiplier'>;

export function DirectionsButton({ to, ...look }: Props): ReactNode {
  const { t } = useText();
  const openDirections = useDirections();
  return (
    <Button icon="navigate-outline" label={t('stations.directions')} onPress={() => openDirections(to)} {...look} />
  );
}
