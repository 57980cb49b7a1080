import { explainEstimate, findRecentExtension, getGaugeReading } from '../programTerm';

it.each([
  [{ status: 'running', daysServed: 45, daysRemaining: 135 }, [0.25, '135', 'days to go']],
  [{ status: 'running', daysServed: 179, daysRemaining: 1 }, [179 / 180, '1', 'day to go']],
  [{ status: 'running', daysServed: 180, daysRemaining: 0 }, [1, 'Today', 'is the last day']],
  [{ status: 'upcoming' }, [0, '180', 'days in your term']],
  [{ status: 'indefinite', daysServed: 1200 }, [0, '1,200', 'days served']],
])('reads the gauge for %j', (term, [fraction, value, caption]) => {
  expect(getGaugeReading({ totalDays: 180, ...term })).toEqual({ fraction, value, caption });
});

it.each([
  [1, 1, 0, '1 more monthly fee of $89.00.'],
  [4, 1, 5000, '4 more monthly fees of $89.00, plus your $50.00 balance.'],
  [4, 2, -1000, '4 more monthly fees of $89.00 for each of 2 devices, less your $10.00 credit.'],
  [0, 1, 5000, null],
])(
  'explains %i cycles for %i devices with balanceCents=%i',
  (remainingCycleCount, activeDeviceCount, balanceCents, expected) => {
    const costs = { remainingCycleCount, balanceCents, monthlyFeeCents: 8900, currency: 'USD' };

    expect(explainEstimate({ activeDeviceCount, costs })).toBe(expected);
  },
);

it('does not treat an extension as recent after 30 days', () => {
  const changes = [{ kind: 'extended', createdAt: '2027-01-01T15:00:00Z' }];

  expect(findRecentExtension({ changes }, new Date('2027-01-31T15:00:00Z'))).toBeNull();
});
