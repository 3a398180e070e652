import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@qistwar/core/days.js';
import { listArrearsPeriods, listUpcomingPeriods } from '@qistwar/core/reports/periods.js';
import { resolveRange } from '@qistwar/core/reports/ranges.js';
import {
  buildSeries,
  chooseChartUnits,
  formatShortAmount,
  getChartRange,
} from '@qistwar/core/reports/series.js';
import fc from 'fast-check';
import sumBy from 'lodash/sumBy.js';
import { PROPERTY_OPTIONS } from '../support/planFixtures.js';

const TODAY = '2027-03-31';

const formatBounds = ({ from, to }) => `${from}..${to}`;

for (const [params, expected] of [
  [{ preset: 'today' }, '2027-03-31..2027-03-31'],
  [{ preset: 'this-week' }, '2027-03-29..2027-03-31'],
  [{ preset: 'last-month' }, '2027-02-01..2027-02-28'],
  [{ preset: '12-months' }, '2026-04-01..2027-03-31'],
  [{ from: '2026-05-02', to: '2026-05-09' }, '2026-05-02..2026-05-09'],
  [{ from: '2026-05-09', to: '2026-05-02' }, '2027-03-01..2027-03-31'],
  [{ preset: 'unknown', from: 'x' }, '2027-03-01..2027-03-31'],
]) {
  test(`the parameters ${JSON.stringify(params)} select ${expected}`, () => {
    assert.equal(formatBounds(resolveRange(params, TODAY)), expected);
  });
}

test('the age bands cover every day before today once', () => {
  assert.deepEqual(listArrearsPeriods(TODAY).map(formatBounds), [
    '2027-03-01..2027-03-30',
    '2027-01-30..2027-02-28',
    '2026-12-31..2027-01-29',
    'null..2026-12-30',
  ]);
});

test('the upcoming periods run from today to the end of the sixth month after this one', () => {
  const periods = listUpcomingPeriods(TODAY);
  assert.deepEqual([periods[0].from, periods.at(-1).to], [TODAY, '2027-09-30']);
});

test('weeks end on Sunday and are cut at both ends of the range', () => {
  const series = buildSeries([], { from: '2027-01-01', to: '2027-01-12' }, 'week');
  assert.deepEqual(series.map(formatBounds), [
    '2027-01-01..2027-01-03',
    '2027-01-04..2027-01-10',
    '2027-01-11..2027-01-12',
  ]);
});

const dayOffsetArbitrary = fc.oneof(
  fc.integer({ min: -450, max: 40 }),
  fc.integer({ min: -40_000, max: 40_000 }),
);
const reportArbitrary = fc
  .tuple(
    dayOffsetArbitrary,
    dayOffsetArbitrary,
    fc.uniqueArray(fc.oneof(fc.nat(450), fc.nat(9000))),
  )
  .map(([firstOffset, secondOffset, paymentAges]) => {
    const [from, to] = [addDays(TODAY, firstOffset), addDays(TODAY, secondOffset)].sort();
    const byDay = paymentAges
      .sort((first, second) => second - first)
      .map((ageDays) => ({ date: addDays(TODAY, -ageDays), amount: ageDays + 1 }))
      .filter(({ date }) => date >= from && date <= to);
    return { from, to, today: TODAY, collections: { byDay } };
  });

function checkEveryChart(isValidSeries) {
  const property = fc.property(reportArbitrary, (report) => {
    const { byDay } = report.collections;
    const range = getChartRange(report);
    return chooseChartUnits(range).units.every((unit) =>
      isValidSeries(buildSeries(byDay, range, unit), byDay),
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
}

test('the bars of any chart add up to the collections', () => {
  checkEveryChart((series, byDay) => sumBy(series, 'amount') === sumBy(byDay, 'amount'));
});

test('any range over 25 years of payments has 1 to 300 bars', () => {
  checkEveryChart((series) => series.length >= 1 && series.length <= 300);
});

test('a short amount has at most four characters', () => {
  assert.deepEqual(
    [0, 999, 1000, 9949, 9950, 999_499, 999_500, 12_500_000, 1_250_000_000].map(formatShortAmount),
    ['0', '999', '1k', '9.9k', '10k', '999k', '1M', '13M', '1.3B'],
  );
});
