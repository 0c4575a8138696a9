import { resolveDayRange } from './datePresets';

it.each([
  ['yesterday', '2027-01-01', '2026-12-31', '2026-12-31'],
  ['last7Days', '2027-03-03', '2027-02-25', '2027-03-03'],
  ['thisMonth', '2027-03-31', '2027-03-01', '2027-03-31'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-01-01', '2026-12-01', '2026-12-31'],
])('resolves %s on %s to %s through %s', (preset, today, from, to) => {
  expect(resolveDayRange(preset, today)).toEqual({ from, to });
});
