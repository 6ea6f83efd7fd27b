import type { ReactNode } from 'react';
import { Motion } from '../../components/Motion';
import { useOpenRental } from '../../hooks/useRecords';
import { LowBatteryBanner } from '../Battery/LowBatteryBanner';
import { Page } from '../shared/Page';
import { Co2Tile } from './sections/Co2Tile';
import { NearestStation } from './sections/NearestStation';
import { RentalCard } from './sections/RentalCard';

export function HomeScreen(): ReactNode {
  // A new stage of the rental starts at the top, where its next step is.
  const stage = useOpenRental().value?.state;
  return (
    <Page key={stage} root>
      <LowBatteryBanner />
      <Motion effect="fadeUp">
        <RentalCard />
      </Motion>
      <NearestStation />
      <Co2Tile />
    </Page>
  );
}
