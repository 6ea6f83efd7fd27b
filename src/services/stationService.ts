import { onResume } from './connectionService';
import { locationState } from './locationService';
import { riderId } from './sessionService';
import { StationFeed } from './stations/StationFeed';
import { firestoreStations } from './stations/stationSource';

export const stationFeed = new StationFeed(firestoreStations);

const followSignIn = (): void => (riderId.get() ? void stationFeed.start() : stationFeed.stop());

followSignIn();
riderId.subscribe(followSignIn);
locationState.subscribe(() => stationFeed.riderMoved(locationState.get().position));
onResume(() => void stationFeed.check());
