import type { ReactNode } from 'react';
import { Motion } from '../../components/Motion';
import { LowBatteryBanner } from '../Battery/LowBatteryBanner';
import { Page } from '../Page';
import { Co2Tile } from './sections/Co2Tile';
import { NearestStation } from './sections/NearestStation';
import { RentalCard } from './sections/RentalCard';

export function HomeScreen(): ReactNode {
  return (
    <Page root>
      <LowBatteryBanner />
      <Motion effect="fadeUp">
        <RentalCard />
      </Motion>
      <NearestStation />
      <Co2Tile />
    </Page>
  );
}
