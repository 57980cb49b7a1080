import { hasPassed } from './dates';

/** The keys of a centre's `hoursJson`, in display order. */
const WEEKDAYS = [
  { key: 'mon', name: 'Monday' },
  { key: 'tue', name: 'Tuesday' },
  { key: 'wed', name: 'Wednesday' },
  { key: 'thu', name: 'Thursday' },
  { key: 'fri', name: 'Friday' },
  { key: 'sat', name: 'Saturday' },
  { key: 'sun', name: 'Sunday' },
];

/** The `{ offsetMinutes, label }` of the centre's time zone at `now`. */
export function getUtcOffset({ utcOffsets }, now) {
  return utcOffsets.findLast(({ startsAt }) => hasPassed(startsAt, now)) ?? utcOffsets[0];
}

function getCentreClock(centre, now) {
  const wallClock = new Date(now.getTime() + getUtcOffset(centre, now).offsetMinutes * 60_000);
  return {
    weekdayIndex: (wallClock.getUTCDay() + 6) % 7,
    timeOfDay: wallClock.toISOString().slice(11, 16),
  };
}

/** `08:00` becomes `8 AM`, and `17:30` becomes `5:30 PM`. */
function formatTimeOfDay(timeOfDay) {
  const [hourText, minuteText] = timeOfDay.split(':');
  const hour = Number(hourText);
  const minuteSuffix = minuteText === '00' ? '' : `:${minuteText}`;
  return `${hour % 12 || 12}${minuteSuffix} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** The `label` names the centre's time zone when the phone is in another one. */
export function getOpeningStatus(centre, now) {
  const { weekdayIndex, timeOfDay } = getCentreClock(centre, now);
  const utcOffset = getUtcOffset(centre, now);
  const isPhoneTimeZone = utcOffset.offsetMinutes === -now.getTimezoneOffset();
  const formatTime = (time) =>
    isPhoneTimeZone ? formatTimeOfDay(time) : `${formatTimeOfDay(time)} ${utcOffset.label}`;

  const todayHours = centre.hoursJson[WEEKDAYS[weekdayIndex].key];
  if (todayHours && timeOfDay < todayHours.opens) {
    return { isOpen: false, label: `Opens at ${formatTime(todayHours.opens)}` };
  }
  if (todayHours && timeOfDay < todayHours.closes) {
    return { isOpen: true, label: `Open until ${formatTime(todayHours.closes)}` };
  }

  const upcomingDays = [...WEEKDAYS.slice(weekdayIndex + 1), ...WEEKDAYS];
  const nextOpenDay = upcomingDays.find(({ key }) => centre.hoursJson[key]);
  if (!nextOpenDay) return { isOpen: false, label: 'Call for hours' };
  const openingTime = formatTime(centre.hoursJson[nextOpenDay.key].opens);
  return { isOpen: false, label: `Opens ${nextOpenDay.name.slice(0, 3)} ${openingTime}` };
}

export function listWeeklyHours(centre, now) {
  const { weekdayIndex } = getCentreClock(centre, now);
  return WEEKDAYS.map(({ key, name }, index) => {
    const hours = centre.hoursJson[key];
    return {
      dayName: name,
      hoursText: hours
        ? `${formatTimeOfDay(hours.opens)} – ${formatTimeOfDay(hours.closes)}`
        : 'Closed',
      isToday: index === weekdayIndex,
    };
  });
}
