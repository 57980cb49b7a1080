function createHours(opens, closes, saturdayHours) {
  const weekdays = ['mon', 'tue', 'wed', 'thu', 'fri'].map((day) => [day, { opens, closes }]);
  return { ...Object.fromEntries(weekdays), sat: saturdayHours };
}

const EXTENDED_HOURS = createHours('08:00', '18:00', { opens: '08:00', closes: '14:00' });
const STANDARD_HOURS = createHours('08:00', '17:00', { opens: '09:00', closes: '13:00' });
const WEEKDAY_HOURS = createHours('08:30', '17:30');

/** Invented businesses in real towns. */
export const CENTRES = [
  {
    name: 'Arlington Central',
    addressText: '2200 Wilson Boulevard, Arlington, VA 22201',
    lat: 38.8913,
    lng: -77.0868,
    phone: '+17035550111',
    hoursJson: EXTENDED_HOURS,
  },
  {
    name: 'Falls Church',
    addressText: '410 S Maple Avenue, Falls Church, VA 22046',
    lat: 38.8807,
    lng: -77.1762,
    phone: '+17035550112',
    hoursJson: WEEKDAY_HOURS,
    services: ['installation', 'repair'],
  },
  {
    name: 'Alexandria',
    addressText: '3120 Colvin Street, Alexandria, VA 22314',
    lat: 38.8073,
    lng: -77.0849,
    phone: '+17035550113',
  },
  {
    name: 'Fairfax',
    addressText: '9640 Fairfax Boulevard, Fairfax, VA 22031',
    lat: 38.8631,
    lng: -77.2797,
    phone: '+17035550114',
    hoursJson: EXTENDED_HOURS,
    services: ['installation', 'repair'],
  },
  {
    name: 'Washington Northeast',
    addressText: '1850 Bladensburg Road NE, Washington, DC 20002',
    lat: 38.9145,
    lng: -76.9737,
    phone: '+12025550115',
    services: ['installation', 'repair'],
  },
  {
    name: 'Manassas',
    addressText: '8825 Mathis Avenue, Manassas, VA 20110',
    lat: 38.7643,
    lng: -77.4632,
    phone: '+17035550116',
    hoursJson: WEEKDAY_HOURS,
    services: ['repair', 'removal'],
  },
  {
    name: 'Leesburg',
    addressText: '215 Fort Evans Road NE, Leesburg, VA 20176',
    lat: 39.1093,
    lng: -77.5442,
    phone: '+15715550117',
  },
  {
    name: 'Woodbridge',
    addressText: '14420 Richmond Highway, Woodbridge, VA 22191',
    lat: 38.6436,
    lng: -77.2631,
    phone: '+15715550118',
    hoursJson: WEEKDAY_HOURS,
    services: ['installation'],
  },
  {
    name: 'Fredericksburg',
    addressText: '2410 Princess Anne Street, Fredericksburg, VA 22401',
    lat: 38.3154,
    lng: -77.4706,
    phone: '+15405550119',
  },
  {
    name: 'Richmond',
    addressText: '4716 W Broad Street, Richmond, VA 23230',
    lat: 37.5785,
    lng: -77.4884,
    phone: '+18045550120',
    hoursJson: EXTENDED_HOURS,
  },
  {
    name: 'Norfolk',
    addressText: '5930 E Virginia Beach Boulevard, Norfolk, VA 23502',
    lat: 36.8556,
    lng: -76.2039,
    phone: '+17575550121',
  },
  {
    name: 'Nashville',
    addressText: '1130 Murfreesboro Pike, Nashville, TN 37217',
    lat: 36.1235,
    lng: -86.7027,
    phone: '+16155550122',
    timeZone: 'America/Chicago',
    services: ['installation', 'repair'],
  },
].map((centre) => ({
  timeZone: 'America/New_York',
  hoursJson: STANDARD_HOURS,
  services: ['installation', 'repair', 'removal'],
  active: true,
  ...centre,
}));
