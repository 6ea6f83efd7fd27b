import type { Firestore } from 'firebase-admin/firestore';
import type { ReactNode } from 'react';
import type { Station } from '../../domain/stations/station';
import { htmlPage } from '../backend/htmlPage';
import { latestMessages } from '../backend/outbox';
import { Controls, type Action } from './controls';
import { bikesSection, stationsSection } from './fleetSections';
import { followUpSection, paymentsSection } from './moneySections';

const THAI_FONT = '@font-face{font-family:Noto;src:url(/font.ttf)}';
const SERVER_ACTIONS: Action[] = [
  ['Sweep now', 'sweep'],
  ['Reset all limits', 'resetLimits'],
];

async function messagesSection(db: Firestore): Promise<ReactNode> {
  const messages = await latestMessages(db);
  return (
    <section key="messages">
      <h2>Text messages and mail</h2>
      {messages.length === 0 && <p>Sign-in codes and password links show here.</p>}
      {messages.map(({ to, text }) => (
        <p key={text}>
          <b>{to}</b> {text}
        </p>
      ))}
    </section>
  );
}

export async function renderPage(db: Firestore, query: string, stations: readonly Station[]): Promise<string> {
  const sections = await Promise.all([
    paymentsSection(db),
    followUpSection(db),
    bikesSection(db),
    stationsSection(db, query, stations),
    messagesSection(db),
  ]);
  return htmlPage(
    'PaiTor back office',
    <>
      <p>
        It plays the bank, the bikes, the stations and the staff. <a href="">Reload</a> after each step in the app.
      </p>
      <Controls actions={SERVER_ACTIONS}>The sweep acts on changes each minute.</Controls>
      {sections}
    </>,
    THAI_FONT,
  );
}
