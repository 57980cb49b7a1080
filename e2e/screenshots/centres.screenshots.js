import { listActiveCentres } from '../../server/src/features/centres/centres.repository.js';
import { addDuration } from '../../server/src/utils/dates.js';
import { createCentre } from '../../server/test/factories/centres.js';
import { createClient } from '../../server/test/factories/clients.js';
import { denyLocation, grantLocation } from '../support/location.js';
import { expect, test } from '../support/screenshotFixtures.js';

const ARLINGTON = { latitude: 38.862, longitude: -77.118 };
const ROANOKE = { lat: 37.271, lng: -79.9414 };

async function openCentresAs(app, state) {
  await app.launchAs(await createClient({ state }));
  await app.openTab('Centres');
}

function openCentre(page, name) {
  return page
    .getByRole('button', { name: new RegExp(`^${name}, `) })
    .first()
    .click();
}

test('centres, with location', async ({ app, page, captureScreen }) => {
  await grantLocation(page, ARLINGTON);
  await openCentresAs(app, 'installed');
  await expect(app.getText('Nearest first')).toBeVisible();
  await captureScreen('centres-map');

  await app.pressButton('Map marker for Falls Church');
  await captureScreen('centres-marker-selected');

  await app.pressButton('Expand the list');
  await captureScreen('centres-list-expanded');
  await app.pressButton('Show the map');

  await app.getField('Search by postcode').fill('00000');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('centres-postcode-unknown');

  await app.getField('Search by postcode').fill('80202');
  await expect(app.getText('No centres within 100 km')).toBeVisible();
  await captureScreen('centres-none-nearby');

  await app.pressButton('Show all centres');
  await captureScreen('centres-all');

  await app.pressButton('Use my location');
  await openCentre(page, 'Arlington Central');
  await expect(page.getByText(/^Earliest/)).toBeVisible();
  await captureScreen('centres-details', { isFullLength: true });

  await app.setOffline(true);
  await captureScreen('centres-details-offline');
  await app.pressButton('Back');
  await captureScreen('centres-offline');
});

test('centres, location denied', async ({ app, page, sample, captureScreen }) => {
  await denyLocation(page);
  await openCentresAs(app, 'prospect');
  await expect(app.getText('Open Settings')).toBeVisible();
  await captureScreen('centres-location-denied');

  await app.getField('Search by postcode').fill('20110');
  await expect(app.getText('Manassas, VA')).toBeVisible();
  await openCentre(page, 'Manassas');
  await captureScreen('centres-details-no-installation');

  const addressText = '1420 Williamson Road NE, Roanoke, VA 24012';
  await createCentre({ ...ROANOKE, name: sample.centreName, addressText });
  await openCentresAs(app, 'prospect');
  await app.getField('Search by postcode').fill('24016');
  await expect(app.getText('Roanoke, VA')).toBeVisible();
  await captureScreen('centres-postcode');

  await openCentre(page, sample.centreName);
  await expect(page.getByText(/^No open times/)).toBeVisible();
  await captureScreen('centres-details-no-slots');
});

test('centres, no position available', async ({ app, context, captureScreen }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(null);
  await openCentresAs(app, 'installed');
  await expect(app.getText('Find me again')).toBeVisible();
  await captureScreen('centres-position-unavailable');
});

test('centres, map tiles failed', async ({ app, page, captureScreen }) => {
  await page.route('**/mapTile*', (route) => route.abort());
  await grantLocation(page, ARLINGTON);
  await openCentresAs(app, 'installed');
  await expect(app.getText('Reload the map')).toBeVisible();
  await captureScreen('centres-map-failed');
});

test('centres, details of an unlisted centre without data', async ({
  app,
  page,
  server,
  captureQueryStates,
}) => {
  const centres = await listActiveCentres(server.dependencies.database);
  const centre = centres.find(({ name }) => name === 'Alexandria');
  await denyLocation(page);
  await captureQueryStates('centres-details', `/centres/${centre.id}`, async () => {
    await openCentresAs(app, 'installed');
    await openCentre(page, centre.name);
    await page.route(`${server.apiUrl}/centres`, (route) => route.fulfill({ json: { items: [] } }));
    // Reconnecting refetches the list once it is stale.
    await app.setOffline(true);
    await page.clock.setSystemTime(addDuration(new Date(), { minutes: 1 }));
    await app.setOffline(false);
    await expect(app.getText('Opening hours')).toBeHidden();
  });
});

test('centres, empty', async ({ app, page, server, captureScreen }) => {
  await page.route(`${server.apiUrl}/centres`, (route) => route.fulfill({ json: { items: [] } }));
  await denyLocation(page);
  await openCentresAs(app, 'installed');
  await expect(app.getText('No centres yet')).toBeVisible();
  await captureScreen('centres-empty');
});

test('centres, without data', async ({ app, captureQueryStates }) => {
  await captureQueryStates('centres', '/centres', () => openCentresAs(app, 'installed'));
});
