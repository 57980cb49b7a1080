import path from 'node:path';
import { TEST_LOGINS } from '../../server/dev/seed/testLogins.js';
import { createSession } from '../../server/src/features/auth/sessions.service.js';
import { findClientByEmail } from '../../server/src/features/clients/clients.repository.js';
import { getFactoryDependencies } from '../../server/test/factories/factoryContext.js';
import { test as baseTest, expect } from './fixtures.js';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../build/screenshots');
const ANIMATION_DURATION_MS = 450;

const TYPICAL_DATA = {
  name: { firstName: 'Dana', lastName: 'Okafor' },
  vehicle: {},
  centreName: 'Arlington Central',
  amountCents: 8900,
};
const EXTREME_DATA = {
  name: { firstName: 'Maximiliana-Guadalupe', lastName: 'Featherstonehaugh-Wojciechowski' },
  vehicle: { make: 'Mercedes-Benz', model: 'Sprinter 3500XD High Roof Extended' },
  centreName: 'Fredericksburg and Spotsylvania Regional Service Centre',
  amountCents: 1_234_567,
};

export { expect };

/** Resolves to a seeded client with a new session, for `app.launchAs`. */
export async function getSeededClient(loginName) {
  const { database } = getFactoryDependencies();
  const client = await findClientByEmail(database, TEST_LOGINS[loginName].client.email);
  return { ...client, token: await createSession(database, client.id) };
}

function measureHiddenHeight() {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (element) => element.checkVisibility() && getComputedStyle(element).overflowY === 'auto',
  );
  return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
}

export const test = baseTest.extend({
  hasExtremeData: [false, { option: true }],

  /** Typical values on the phone; long names and large amounts on the small phone. */
  sample: ({ hasExtremeData }, provide) => provide(hasExtremeData ? EXTREME_DATA : TYPICAL_DATA),

  /** `isFullLength` extends the viewport until nothing scrolls. */
  captureScreen: ({ page, viewport }, provide, { project }) =>
    provide(async (name, { isFullLength = false } = {}) => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      if (isFullLength) {
        const height = viewport.height + (await page.evaluate(measureHiddenHeight));
        await page.setViewportSize({ ...viewport, height });
        await page.waitForTimeout(ANIMATION_DURATION_MS);
      }
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`) });
      await page.setViewportSize(viewport);
    }),

  /**
   * Captures the loading, error and offline states of the screen that `openScreen` launches and
   * opens, by withholding and then failing the replies to `apiPath`.
   */
  captureQueryStates: ({ page, app, server, captureScreen }, provide) =>
    provide(async (name, apiPath, openScreen) => {
      let failRequests;
      const failure = new Promise((resolve) => (failRequests = resolve));
      await page.route(
        (url) => url.origin === server.apiUrl && url.pathname === apiPath,
        (route) => failure.then(() => route.abort()),
      );

      await openScreen();
      await captureScreen(`${name}-loading`);
      failRequests();
      await expect(app.getButton('Try again').first()).toBeVisible();
      await captureScreen(`${name}-error`);
      await app.setOffline(true);
      await captureScreen(`${name}-offline-uncached`);
    }),
});
