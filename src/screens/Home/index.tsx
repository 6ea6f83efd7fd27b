import type { ReactNode } from 'react';
import { isRiding } from '../../../domain/rentals/timing';
import { Motion } from '../../components/Motion';
import { useOpenRental } from '../../hooks/useRecords';
import { Page } from '../shared/Page';
import { Announcements } from './sections/Announcements';
import { Co2Tile } from './sections/Co2Tile';
import { NearestStation } from './sections/NearestStation';
import { RentalCard } from './sections/RentalCard';
import { RidingPanel } from './sections/RidingPanel';

export function HomeScreen(): ReactNode {
  const rental = useOpenRental().value;
  return (
    // A new stage of the rental starts at the top, where its next step is.
    <Page key={rental?.state} root>
      {isRiding(rental) && <RidingPanel />}
      <Announcements />
      <Motion effect="fadeUp">
        <RentalCard />
      </Motion>
      {!isRiding(rental) && <NearestStation />}
      <Co2Tile />
    </Page>
  );
}
