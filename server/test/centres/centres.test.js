import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { CENTRE_DETAILS, createCentre } from '../factories/centres.js';
import { createClient } from '../factories/clients.js';
import { createStaff } from '../factories/staff.js';
import { requestAs } from '../support/api.js';

async function getAsProspect(path, query = {}) {
  return requestAs(await createClient({ state: 'prospect' }))
    .get(path)
    .query(query);
}

async function postCentre(overrides) {
  return requestAs(await createStaff())
    .post('/staff/centres')
    .send({ ...CENTRE_DETAILS, ...overrides });
}

async function patchCentre(centreId, changes) {
  return requestAs(await createStaff())
    .patch(`/staff/centres/${centreId}`)
    .send(changes);
}

describe('GET /centres', () => {
  it('sorts by name', async () => {
    await createCentre({ name: 'Fairfax' });
    await createCentre({ name: 'Alexandria' });

    const { body } = await getAsProspect('/centres');

    expect(body.items.map(({ name }) => name)).toEqual(['Alexandria', 'Fairfax']);
  });

  it('omits an inactive centre', async () => {
    await createCentre({ active: false });

    expect((await getAsProspect('/centres')).body.items).toEqual([]);
  });

  it.each(['22201', ' 22 201 ', '22201-1234', '222011234', '22201–12', 'VA 22201', '２２２０１'])(
    'locates postcode=%s',
    async (postcode) => {
      const { body } = await getAsProspect('/centres', { postcode });

      expect(body.origin).toEqual({
        postcode: '22201',
        locality: 'Arlington, VA',
        lat: expect.closeTo(38.89, 1),
        lng: expect.closeTo(-77.09, 1),
      });
    },
  );

  it('keeps the leading zero of a postcode', async () => {
    const { body } = await getAsProspect('/centres', { postcode: '02108' });

    expect(body.origin.locality).toBe('Boston, MA');
  });

  it.each(['00000', '2220', '222011', 'SW1A 1AA'])('refuses postcode=%s', async (postcode) => {
    expect((await getAsProspect('/centres', { postcode })).body.code).toBe('POSTCODE_UNKNOWN');
  });
});

describe('GET /centres/:id', () => {
  it('lists each daylight saving change of this year and the next', async () => {
    const centre = await createCentre({ timeZone: 'America/Chicago' });

    const { body } = await getAsProspect(`/centres/${centre.id}`);

    expect(body.utcOffsets).toEqual([
      { startsAt: '2027-01-01T00:00:00.000Z', offsetMinutes: -360, label: 'CST' },
      { startsAt: '2027-03-14T08:00:00.000Z', offsetMinutes: -300, label: 'CDT' },
      { startsAt: '2027-11-07T07:00:00.000Z', offsetMinutes: -360, label: 'CST' },
      { startsAt: '2028-03-12T08:00:00.000Z', offsetMinutes: -300, label: 'CDT' },
      { startsAt: '2028-11-05T07:00:00.000Z', offsetMinutes: -360, label: 'CST' },
    ]);
  });

  it('lists one offset for a time zone without daylight saving', async () => {
    const centre = await createCentre({ timeZone: 'America/Phoenix' });

    const { body } = await getAsProspect(`/centres/${centre.id}`);

    expect(body.utcOffsets).toMatchObject([{ offsetMinutes: -420, label: 'MST' }]);
  });

  it('returns an inactive centre, which an appointment can still refer to', async () => {
    const centre = await createCentre({ active: false });

    expect((await getAsProspect(`/centres/${centre.id}`)).body.active).toBe(false);
  });

  it('replies 404 to an unknown id', async () => {
    expect((await getAsProspect(`/centres/${randomUUID()}`)).status).toBe(404);
  });
});

describe('staff routes', () => {
  it('publishes a new centre to clients', async () => {
    await postCentre({ name: 'Reston' });

    const { body } = await getAsProspect('/centres');

    expect(body.items).toMatchObject([{ ...CENTRE_DETAILS, name: 'Reston' }]);
  });

  it.each([
    ['lat', { lat: 91 }],
    ['timeZone', { timeZone: 'Eastern' }],
    ['timeZone', { timeZone: 'PST' }],
    ['services', { services: [] }],
    ['services.0', { services: ['valet'] }],
    ['hoursJson', { hoursJson: { monday: { opens: '08:00', closes: '17:00' } } }],
    ['hoursJson.mon.closes', { hoursJson: { mon: { opens: '17:00', closes: '08:00' } } }],
  ])('refuses an invalid %s', async (fieldPath, overrides) => {
    expect(Object.keys((await postCentre(overrides)).body.errors)).toEqual([fieldPath]);
  });

  it('changes only the fields that are sent', async () => {
    const centre = await createCentre();

    const { body } = await patchCentre(centre.id, { active: false });

    expect(body).toMatchObject({ ...centre, active: false });
  });

  it('replies 404 to a change of an unknown centre', async () => {
    expect((await patchCentre(randomUUID(), { name: 'Reston' })).status).toBe(404);
  });

  it('lists an inactive centre', async () => {
    const centre = await createCentre({ active: false });

    const { body } = await requestAs(await createStaff()).get('/staff/centres');

    expect(body.items).toMatchObject([{ id: centre.id }]);
  });
});
