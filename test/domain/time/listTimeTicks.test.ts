import { listTimeTicks } from '@/domain/time/listTimeTicks';

function listDayStarts(name, start) {
  const startMs = Date.parse(start);
  return listTimeTicks(startMs, startMs + 47 * 3_600_000, { kind: 'iana', name })
    .filter(({ kind }) => kind === 'dayStart')
    .map(({ timeMs }) => new Date(timeMs).toISOString().slice(5, 16));
}

it('starts days at local midnight in a 45-minute zone', () => {
  expect(listDayStarts('Asia/Kathmandu', '2027-01-10T12:00Z')).toEqual([
    '01-10T18:15',
    '01-11T18:15',
  ]);
});

it('makes a day 25 hours long when the clocks go back', () => {
  expect(listDayStarts('Europe/London', '2027-10-30T12:00Z')).toEqual([
    '10-30T23:00',
    '11-01T00:00',
  ]);
});

it('starts a day whose midnight is skipped by a clock change', () => {
  expect(listDayStarts('America/Havana', '2026-03-07T12:00Z')).toEqual([
    '03-08T05:00',
    '03-09T04:00',
  ]);
});
