import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { ReactNode } from 'react';
import type { Station } from '../../domain/stations/station';
import { bikeCode } from '../seed/fleet';
import { codeFigure, Controls, type Action } from './controls';

const BOOKING_ACTIONS: Action[] = [['Make it 3 hours old', 'ageBooking', 3]];
const RIDE_ACTIONS: Action[] = [
  ['Ride 10 km', 'ride', 10],
  ['Ride 40 km', 'ride', 40],
  ['Report metres as km', 'ride', 40_000],
  ['Make 1 day late', 'makeLate', 1],
  ['Make 7 days late', 'makeLate', 7],
];
const BIKE_ACTIONS: Action[] = [
  ...['maintenance', 'available', 'sold'].map((status): Action => [status, 'setBikeStatus', status]),
  ['deleted', 'deleteBike'],
];
const STATION_ACTIONS: Action[] = [
  ['Recharge these batteries', 'recharge'],
  ['Report them as “100.4%”', 'recharge', '100.4%'],
  ['Report them as “n/a”', 'recharge', 'n/a'],
  ['Close', 'setHours', 'ปิดชั่วคราว'],
  ['Open all hours', 'setHours', '24/7'],
  ['Take out of service', 'setInService', 'no'],
  ['Put in service', 'setInService', 'yes'],
];

async function rentalControls(rental: QueryDocumentSnapshot): Promise<ReactNode> {
  const { modelName, state, plate, vehicleId } = rental.data();
  return (
    <section key={rental.id} aria-label={modelName}>
      <h3>
        {modelName}, {state}
      </h3>
      {await codeFigure(bikeCode(vehicleId), plate)}
      <Controls id={rental.id} actions={state === 'paid' ? BOOKING_ACTIONS : RIDE_ACTIONS} />
      <Controls id={vehicleId} actions={BIKE_ACTIONS}>
        Mark the bike
      </Controls>
    </section>
  );
}

export async function bikesSection(db: Firestore): Promise<ReactNode> {
  const { docs } = await db.collection('rentals').where('state', 'in', ['paid', 'active', 'overdue']).get();
  return (
    <section key="bikes">
      <h2>Bikes</h2>
      {docs.length === 0 && <p>A bike’s code shows here once its rental is paid.</p>}
      {await Promise.all(docs.map(rentalControls))}
    </section>
  );
}

async function stationControls(db: Firestore, { id, name, nameEn }: Station): Promise<ReactNode> {
  const [station, batteries] = await Promise.all([
    db.doc(`stations/${id}`).get(),
    db.collection('batteries').where('stationId', '==', id).get(),
  ]);
  const { qrCode, hours, active, chargedAvailable } = station.data() ?? {};
  return (
    <section key={id}>
      <h3>
        {name} {nameEn && `(${nameEn})`}
      </h3>
      {qrCode && (await codeFigure(String(qrCode), 'Station'))}
      {await Promise.all(
        batteries.docs.map((battery) => codeFigure(battery.get('serial'), `Battery, ${battery.get('chargePct')}%`)),
      )}
      <p>
        {active === false ? 'Out of service' : 'In service'}. Hours: {hours}. Charged: {chargedAvailable ?? 'unknown'}.
      </p>
      <Controls id={id} actions={STATION_ACTIONS} />
    </section>
  );
}

export async function stationsSection(db: Firestore, query: string, stations: readonly Station[]): Promise<ReactNode> {
  return (
    <section key="stations">
      <h2>Stations</h2>
      <form>
        <input name="station" aria-label="Station name" placeholder="Station name" defaultValue={query} />
        <button>Find</button>
      </form>
      {stations.length === 0 && <p>No station matches.</p>}
      {await Promise.all(stations.map((station) => stationControls(db, station)))}
    </section>
  );
}
