import type { ComponentProps, ReactNode } from 'react';
import type { Rental } from '../../../domain/records/rider';
import type { Request } from '../../hooks/useRequest';
import { useText } from '../../i18n/useText';
import { ScanPage } from '../shared/ScanPage';

interface Props extends Pick<ComponentProps<typeof ScanPage>, 'title' | 'steps' | 'children' | 'after'> {
  rental: Rental;
  request: Request<string>;
}

export function BikeScanPage({ rental, ...page }: Props): ReactNode {
  const { t } = useText();
  return (
    <ScanPage
      {...page}
      reference={rental.pickupCode}
      instruction={t('rental.scanBike', { plate: rental.plate ?? '' })}
      codeName={t('rental.bikeCode')}
      hint={t('rental.bikeCodeHint')}
      onCode={page.request.send}
    />
  );
}
