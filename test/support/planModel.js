// An independent model of one plan, which shares no code with core. Days are numbers counted from
// the sale, and the state is found by stepping through every day.

const ADVANCE = 10_000;
const INSTALLMENT_TOTAL = 60_000;
// The 10th of each month from February to July, for a sale on 10 January 2027.
const DUE_DAYS = [31, 59, 90, 120, 151, 181];
const CLOSED_STATUS = {
  settled: 'completed',
  written_off: 'defaulted',
  repossessed: 'defaulted',
  cancelled: 'cancelled',
};

export function createPlanModel() {
  return { today: 0, months: 6, payments: [], setActiveDays: [], closure: null };
}

function sumPaidBy(model, day) {
  return model.payments
    .filter((payment) => !payment.isDeleted && payment.day <= day)
    .reduce((sum, payment) => sum + payment.amount, 0);
}

function listInstallmentsOn(model, day) {
  const amount = INSTALLMENT_TOTAL / model.months;
  const paidTotal = sumPaidBy(model, day);
  return DUE_DAYS.slice(0, model.months).map((dueDay, index) => {
    const paid = Math.max(0, Math.min(amount, paidTotal - amount * index));
    return { dueDay, paid, unpaid: amount - paid };
  });
}

function simulateDays(model) {
  const daysLate = Array(model.months).fill(0);
  let isDefaulted = false;
  for (let day = 1; day <= (model.closure?.day ?? model.today); day += 1) {
    const morning = listInstallmentsOn(model, day - 1);
    const overdue = morning.filter(({ dueDay, unpaid }) => unpaid > 0 && dueDay < day);
    for (const installment of overdue) daysLate[morning.indexOf(installment)] += 1;
    if (overdue.length >= 3 && overdue.at(-1).dueDay === day - 1) isDefaulted = true;
    if (model.setActiveDays.includes(day)) isDefaulted = false;
  }
  return { daysLate, isDefaulted };
}

function calculateScore(model, status, daysLate) {
  if (status === 'cancelled') return 50;
  const onTimeCount = listInstallmentsOn(model, model.today).filter(
    ({ unpaid }, index) => unpaid === 0 && daysLate[index] === 0,
  ).length;
  const latePoints = daysLate.reduce((sum, days) => sum + Math.min(30, 3 * days), 0);
  return Math.min(
    100,
    Math.max(0, 50 - 5 * onTimeCount) + latePoints + (status === 'defaulted' ? 25 : 0),
  );
}

export const getModelReceivedAmount = (model) => ADVANCE + sumPaidBy(model, model.today);

/** Returns the figures that the database is expected to hold. */
export function getModelFigures(model) {
  const { daysLate, isDefaulted } = simulateDays(model);
  const balance = model.closure ? 0 : INSTALLMENT_TOTAL - sumPaidBy(model, model.today);
  let status = isDefaulted ? 'defaulted' : 'active';
  if (balance === 0) status = CLOSED_STATUS[model.closure?.kind] ?? 'completed';
  return {
    status,
    balance,
    riskScore: calculateScore(model, status, daysLate),
    installments: listInstallmentsOn(model, model.today).map(({ paid, unpaid }) => [
      paid,
      model.closure ? 0 : unpaid,
    ]),
  };
}
