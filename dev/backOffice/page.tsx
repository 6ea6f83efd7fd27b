import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { toDataURL } from 'qrcode';
import type { ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { formatThb } from '../../domain/money';
import type { Station } from '../../domain/stations/station';
import { FakeGateway, OUTCOMES } from '../backend/FakeGateway';
import { latestMessages } from '../backend/outbox';
import { bikeCode } from '../seed/fleet';
import { stationCode } from '../seed/stations';

const STYLE = `@font-face{font-family:Noto;src:url(/font.ttf)}body{font:16px/1.5 Noto;color:#1f2937;max-width:46rem;margin:1rem auto;padding:0 1rem}
  h2{border-top:1px solid #d1d5db;padding-top:1rem}button,input{font:inherit;padding:.4rem .8rem;margin:.2rem}
  figure{display:inline-block;margin:0 1rem 0 0;text-align:center}p{overflow-wrap:anywhere}`;

async function codeFigure(code: string, caption: string): Promise<ReactNode> {
  return (
    <figure key={code}>
      <img alt="" width={120} height={120} src={await toDataURL(code)} />
      <figcaption>
        <code>{code}</code>
        <br />
        {caption}
      </figcaption>
    </figure>
  );
}

async function rentalForm(rental: QueryDocumentSnapshot): Promise<ReactNode> {
  const { modelName, state, plate, vehicleId } = rental.data();
  return (
    <form key={rental.id} method="post" aria-label={modelName}>
      <h3>
        {modelName}, {state}
      </h3>
      <input type="hidden" name="rentalId" value={rental.id} />
      {await codeFigure(bikeCode(vehicleId), plate)}
      {state !== 'paid' && (
        <p>
          {[10, 40].map((km) => (
            <button key={km} name="rideKm" value={km}>
              Ride {km} km
            </button>
          ))}
          <button name="lateDays" value={1}>
            Make 1 day late
          </button>
          <button name="lateDays" value={7}>
            Make 7 days late
          </button>
        </p>
      )}
    </form>
  );
}

async function stationForm(db: Firestore, { id, name, nameEn }: Station): Promise<ReactNode> {
  const { docs } = await db.collection('batteries').where('stationId', '==', id).get();
  return (
    <form key={id} method="post">
      <h3>
        {name} {nameEn && `(${nameEn})`}
      </h3>
      {await codeFigure(stationCode(id), 'Station')}
      {await Promise.all(
        docs.map((battery) => codeFigure(battery.get('serial'), `Battery, ${battery.get('chargePct')}%`)),
      )}
      <p>
        <button name="recharge" value={id}>
          Recharge these batteries
        </button>
      </p>
    </form>
  );
}

export async function renderPage(db: Firestore, query: string, stations: readonly Station[]): Promise<string> {
  const [next, waiting, rentals, messages] = await Promise.all([
    new FakeGateway(db).nextOutcome(),
    db.collection('payments').where('status', '==', 'pending').get(),
    db.collection('rentals').where('state', 'in', ['paid', 'active', 'overdue']).get(),
    latestMessages(db),
  ]);
  return `<!doctype html>${renderToStaticMarkup(
    <html lang="en">
      <head>
        <title>PaiTor back office</title>
        <meta name="viewport" content="width=device-width" />
        <style>{STYLE}</style>
      </head>
      <body>
        <h1>PaiTor back office</h1>
        <p>
          It plays the bank, the bikes and the stations. <a href="">Reload</a> after each step in the app.
        </p>
        <h2>Payments</h2>
        <form method="post">
          The next payment will <b>{next}</b>. Make it{' '}
          {OUTCOMES.map((outcome) => (
            <button key={outcome} name="next" value={outcome}>
              {outcome}
            </button>
          ))}
        </form>
        {waiting.docs.map((payment) => (
          <form key={payment.id} method="post">
            <input type="hidden" name="paymentId" value={payment.id} />
            {formatThb(payment.get('amountThb'))} is waiting.
            <button name="finish" value="succeed">
              Pay it
            </button>
            <button name="finish" value="decline">
              Decline it
            </button>
          </form>
        ))}
        <h2>Bikes</h2>
        {rentals.empty ? (
          <p>A bike’s code shows here once its rental is paid.</p>
        ) : (
          await Promise.all(rentals.docs.map(rentalForm))
        )}
        <h2>Stations</h2>
        <form>
          <input name="station" aria-label="Station name" placeholder="Station name" defaultValue={query} />
          <button>Find</button>
        </form>
        {stations.length === 0 ? (
          <p>No station matches.</p>
        ) : (
          await Promise.all(stations.map((station) => stationForm(db, station)))
        )}
        <h2>Text messages and mail</h2>
        {messages.length === 0 && <p>Sign-in codes and password links show here.</p>}
        {messages.map(({ to, text }) => (
          <p key={text}>
            <b>{to}</b> {text}
          </p>
        ))}
      </body>
    </html>,
  )}`;
}
