import { useEffect, type ReactNode } from 'react';
import { isRiding } from '../../../domain/rentals/timing';
import { Motion } from '../../components/Motion';
import { useOpenRental } from '../../hooks/useRecords';
import type { TabProps } from '../../types/routes';
import { AfterPaint } from '../shared/AfterPaint';
import { Page } from '../shared/Page';
import { Announcements } from './sections/Announcements';
import { Co2Tile } from './sections/Co2Tile';
import { NearestStation } from './sections/NearestStation';
import { RentalCard } from './sections/RentalCard';
import { RidingPanel } from './sections/RidingPanel';

const SETTLED_AFTER_MS = 1000;

export function HomeScreen({ navigation }: TabProps<'Home'>): ReactNode {
  // Stations is where a rider goes next in a hurry, so its cards are made ready. Its map waits until it is opened.
  useEffect(() => {
    function preload(): void {
      // Preloading would take away the station of a link.
      const isLinked = navigation.getState().routes.some(({ name, params }) => name === 'Stations' && params);
      if (navigation.isFocused() && !isLinked) navigation.preload('Stations');
    }
    const timer = setTimeout(preload, SETTLED_AFTER_MS);
    return () => clearTimeout(timer);
  }, [navigation]);

  const rental = useOpenRental().value;
  const cards = (
    <>
      <Announcements />
      <Motion effect="fadeUp">
        <RentalCard />
      </Motion>
      {!isRiding(rental) && <NearestStation />}
      <Co2Tile />
    </>
  );
  return (
    // A new stage of the rental starts at the top, where its next step is.
    <Page key={rental?.state} root>
      {isRiding(rental) && <RidingPanel />}
      {isRiding(rental) ? <AfterPaint>{cards}</AfterPaint> : cards}
    </Page>
  );
}
