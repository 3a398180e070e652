import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  addDays,
  countDaysBetween,
  formatDateTime,
  formatDay,
  getBusinessDay,
  parseDay,
} from '@qistwar/core/days.js';
import { buildSchedule } from '@qistwar/core/schedule.js';
import { resolvePlanDates } from '@qistwar/core/terms.js';
import fc from 'fast-check';
import { buildPlan, PROPERTY_OPTIONS } from '../support/planFixtures.js';

const listDueDates = (terms) => buildSchedule(buildPlan(terms)).map(({ dueDate }) => dueDate);

// Santiago's clocks skip midnight when daylight saving starts.
for (const timeZone of ['UTC', 'America/Santiago', 'Pacific/Kiritimati']) {
  describe(`on a device in ${timeZone}`, () => {
    const testInZone = (title, body) =>
      test(title, () => {
        process.env.TZ = timeZone;
        body();
      });

    testInZone('the business day changes at midnight in Karachi', () => {
      assert.equal(getBusinessDay('2027-01-31T18:59:59Z'), '2027-01-31');
      assert.equal(getBusinessDay('2027-01-31T19:00:00Z'), '2027-02-01');
    });

    testInZone("a due day moves to a shorter month's last day", () => {
      assert.deepEqual(listDueDates({ firstDueDate: '2027-01-31', months: 4 }), [
        '2027-01-31',
        '2027-02-28',
        '2027-03-31',
        '2027-04-30',
      ]);
    });

    testInZone('adding days agrees with counting them', () => {
      const property = fc.property(fc.integer({ min: -5000, max: 5000 }), (dayCount) => {
        assert.equal(countDaysBetween('2027-09-04', addDays('2027-09-04', dayCount)), dayCount);
      });
      fc.assert(property, PROPERTY_OPTIONS);
    });
  });
}

test('later installments follow the due day, not the first date', () => {
  assert.deepEqual(listDueDates({ firstDueDate: '2027-02-28', dueDay: 31, months: 2 }), [
    '2027-02-28',
    '2027-03-31',
  ]);
});

test('a schedule crosses New Year and lands on 29 February', () => {
  assert.deepEqual(listDueDates({ firstDueDate: '2027-12-30', months: 3 }), [
    '2027-12-30',
    '2028-01-30',
    '2028-02-29',
  ]);
});

test('a typed date is read day first', () => assert.equal(parseDay('5/3/۲۰۲۷'), '2027-03-05'));
test('a date that does not exist is refused', () => assert.equal(parseDay('2027-02-29'), null));
test('a day is shown as dd/MM/yyyy', () => assert.equal(formatDay('2027-03-05'), '05/03/2027'));
test('a time is shown in Pakistan time', () =>
  assert.equal(formatDateTime('2026-12-31T19:30:00Z'), '01/01/2027 00:30'));

describe('the sale date', () => {
  const resolveDates = (input) => resolvePlanDates(input, '2027-01-10');

  test('defaults to today', () =>
    assert.equal(resolveDates({ firstDueDate: '2027-02-10' }).saleDate, '2027-01-10'));
  test('defaults to a month before a past first due date', () =>
    assert.equal(resolveDates({ firstDueDate: '2026-03-31' }).saleDate, '2026-02-28'));
  test('cannot be after today', () =>
    assert.throws(
      () => resolveDates({ firstDueDate: '2027-02-10', saleDate: '2027-01-11' }),
      /after today/,
    ));
  test('cannot be after the first due date', () =>
    assert.throws(
      () => resolveDates({ firstDueDate: '2027-01-05', saleDate: '2027-01-06' }),
      /after the first due date/,
    ));
  test('needs a first due date from the year 2000 on', () =>
    assert.throws(() => resolveDates({ firstDueDate: '1999-12-31' }), /years 2000/));
});
