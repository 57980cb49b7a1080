import dayjs from 'dayjs';
import { formatCents } from './money';
import { formatCount } from './text';

const RECENT_EXTENSION_DAYS = 30;

function describeDayCount(dayCount, suffix) {
  return {
    value: dayCount.toLocaleString('en-US'),
    caption: `${dayCount === 1 ? 'day' : 'days'} ${suffix}`,
  };
}

/** What the gauge shows: its `fraction`, a `value` or an `icon`, and a `caption`. */
export function getGaugeReading({ status, totalDays, daysServed, daysRemaining }) {
  switch (status) {
    case 'not_set':
      return { fraction: 0, icon: 'hourglass-outline', caption: 'No dates yet' };
    case 'upcoming':
      return { fraction: 0, ...describeDayCount(totalDays, 'in your term') };
    case 'indefinite':
      return { fraction: 0, ...describeDayCount(daysServed, 'served') };
    case 'ended':
      return { fraction: 1, icon: 'checkmark-circle', caption: 'Your term has ended' };
    default:
      return daysRemaining === 0
        ? { fraction: 1, value: 'Today', caption: 'is the last day' }
        : { fraction: daysServed / totalDays, ...describeDayCount(daysRemaining, 'to go') };
  }
}

/** The newest change, if it is a recent extension. */
export function findRecentExtension({ changes: [newestChange] }, now) {
  if (newestChange?.kind !== 'extended') return null;
  const ageDays = dayjs(now).diff(newestChange.createdAt, 'day');
  return ageDays < RECENT_EXTENSION_DAYS ? newestChange : null;
}

/** How the remaining cost is calculated, or null if no monthly fee remains. */
export function explainEstimate({ activeDeviceCount, costs }) {
  const { remainingCycleCount, monthlyFeeCents, balanceCents, currency } = costs;
  if (!remainingCycleCount) return null;

  const fees = `${formatCount(remainingCycleCount, 'more monthly fee')} of ${formatCents(monthlyFeeCents, currency)}`;
  const parts = [activeDeviceCount > 1 ? `${fees} for each of ${activeDeviceCount} devices` : fees];
  const balance = formatCents(Math.abs(balanceCents), currency);
  if (balanceCents > 0) parts.push(`plus your ${balance} balance`);
  if (balanceCents < 0) parts.push(`less your ${balance} credit`);
  return `${parts.join(', ')}.`;
}
