export async function grantLocation(page, { latitude, longitude }) {
  await page.context().setGeolocation({ latitude, longitude });
  await page.context().grantPermissions(['geolocation']);
}

/** Chromium denies every permission that a grant omits. */
export function denyLocation(page) {
  return page.context().grantPermissions([]);
}
