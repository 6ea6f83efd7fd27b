import { onResume } from './connectionService';
import { whereabouts } from './locationService';
import { riderId } from './sessionService';
import { StationFeed } from './stations/StationFeed';
import { firestoreStations } from './stations/stationSource';

export const stationFeed = new StationFeed(firestoreStations);

riderId.subscribe(() => (riderId.get() ? void stationFeed.start() : stationFeed.stop()));
whereabouts.subscribe(() => stationFeed.riderMoved(whereabouts.get().position));
onResume(() => void stationFeed.check());
