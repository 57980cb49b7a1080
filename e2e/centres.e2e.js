import { createClient } from '../server/test/factories/clients.js';
import { expect, test } from './support/fixtures.js';
import { denyLocation, grantLocation } from './support/location.js';

const RICHMOND = { latitude: 37.5407, longitude: -77.436 };

async function openCentres(app) {
  await app.launchAs(await createClient());
  await app.openTab('Centres');
}

/** In screen order, which differs from document order because the list recycles its rows. */
function listCentreNames(page) {
  return page
    .getByRole('button', { name: /, Open/ })
    .evaluateAll((cards) =>
      cards
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((card) => card.ariaLabel.split(',')[0]),
    );
}

test('acceptance check 10: location denied', async ({ app, page }) => {
  await denyLocation(page);

  await openCentres(app);

  await expect(app.getText('Location is off, so centres are listed A to Z.')).toBeVisible();
  await expect(app.getField('Search by postcode')).toBeVisible();
  await expect.poll(async () => (await listCentreNames(page)).length).toBeGreaterThan(3);
  const names = await listCentreNames(page);
  expect(names).toEqual(names.toSorted((first, second) => first.localeCompare(second)));
});

test('a ZIP+4 search lists the nearest centre first', async ({ app, page }) => {
  await denyLocation(page);
  await openCentres(app);

  await app.getField('Search by postcode').fill('23510-1234');

  await expect.poll(() => listCentreNames(page)).toEqual(['Norfolk']);
});

test("the phone's position sorts the list and appears in no request", async ({ app, page }) => {
  const requests = [];
  page.on('request', (request) => requests.push(request.url(), request.postData()));
  await grantLocation(page, RICHMOND);

  await openCentres(app);

  await expect.poll(() => listCentreNames(page)).toEqual(['Richmond', 'Fredericksburg']);
  expect(requests.join()).not.toMatch(/37\.54|77\.43/);
});

test('dragging the handle up expands the list', async ({ app, page }) => {
  await grantLocation(page, RICHMOND);
  await openCentres(app);

  await app.getButton('Expand the list').hover();
  await page.mouse.down();
  await page.mouse.move(195, 120, { steps: 10 });
  await page.mouse.up();

  await expect
    .poll(async () => (await app.getButton('Show the map').boundingBox()).y)
    .toBeLessThan(80);
});
