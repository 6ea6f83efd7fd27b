import { test as base, expect } from '@playwright/test';
import { EMULATOR_PORTS } from '../../../dev/stack/addresses';
import { SIAM } from '../../support/places';
import { unindexedQueries } from './firestoreTraffic';

// What the browser and Firestore print when a request is refused or the network is cut, as tests do on purpose.
const NETWORK_NOISE = /Failed to load resource|Could not reach Cloud Firestore backend/;

export const test = base.extend({
  guards: [
    async ({ context }, run) => {
      const faults = [];
      await context.route(/^https?:\/\/(?!127\.0\.0\.1[:/])/, (route) => route.abort());
      // The headless shell never reports a change of `connection`. Without that, NetInfo follows the window's events.
      await context.addInitScript(() => delete Navigator.prototype.connection);
      context.on('weberror', (error) => faults.push(error.error().stack));
      context.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_NOISE.test(message.text())) faults.push(message.text());
      });
      context.on('request', (request) => faults.push(...unindexedQueries(request)));
      await run();
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

export const geolocation = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
export const AT_SIAM = { permissions: ['geolocation'], geolocation: geolocation(SIAM) };

const BACKEND = new RegExp(`^http://127\\.0\\.0\\.1:(${Object.values(EMULATOR_PORTS).join('|')})/`);

/** The app itself still loads, as an installed one would. */
export async function restartWithoutBackend(page, path) {
  await page.context().route(BACKEND, (route) => route.abort());
  await page.goto(path);
}

export const restoreBackend = (page) => page.context().unroute(BACKEND);

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
export const option = (page, name) => page.getByRole('radio', { name });
export const card = (page, name) => page.getByRole('button', { name }).first();
export const tab = (page, name) => page.getByRole('tab', { name });
/** Screens lower in the stack stay in the page, hidden from view and from screen readers. */
const text = (scope, content) =>
  scope
    .getByText(content)
    .filter({ visible: true })
    .locator('xpath=self::*[not(ancestor::*[@aria-hidden="true"])]')
    .first();
export const sees = (scope, content) => expect(text(scope, content)).toBeVisible();
export const deviceStorage = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));
