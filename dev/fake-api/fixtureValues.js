import dayjs from 'dayjs';

/** A stable UUID for fixture number `index`. */
export function createId(index) {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export const CLIENT_ID = createId(1);

export function getInstantFromNow(amount, unit) {
  return dayjs().add(amount, unit).toISOString();
}

export function getDateFromToday(dayCount) {
  return dayjs().add(dayCount, 'day').format('YYYY-MM-DD');
}

export function createPage(items) {
  return { items, nextCursor: null };
}

export function findById(records, id) {
  return records.find((record) => record.id === id);
}
