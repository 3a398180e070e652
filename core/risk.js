import { countDaysBetween } from './days.js';
import { formatCount } from './labels.js';

const BASE_SCORE = 50;
const MAX_SCORE = 100;
const POINTS_PER_ON_TIME_INSTALLMENT = 5;
const POINTS_PER_DAY_LATE = 3;
const POINTS_PER_DEFAULTED_PLAN = 25;
const POINTS_WITHOUT_GUARANTOR = 10;

/** Lateness beyond this many days adds no more points to an installment. */
export const MAX_SCORED_DAYS_LATE = 10;

export const RISK_BAND_RANGES = {
  low: { min: 0, max: 30 },
  medium: { min: 31, max: 60 },
  high: { min: 61, max: MAX_SCORE },
};

export function getRiskBand(score) {
  return Object.keys(RISK_BAND_RANGES).find((band) => score <= RISK_BAND_RANGES[band].max);
}

function countRepaymentHistory(plans) {
  const history = { onTimeCount: 0, lateCount: 0, scoredDaysLate: 0 };
  for (const plan of plans) {
    if (plan.status === 'cancelled') continue;
    for (const installment of plan.installments) {
      const { paidOn, dueDate } = installment;
      const daysLate = paidOn ? countDaysBetween(dueDate, paidOn) : installment.daysLate;
      if (daysLate > 0) {
        history.lateCount += 1;
        history.scoredDaysLate += Math.min(daysLate, MAX_SCORED_DAYS_LATE);
      } else if (paidOn) {
        history.onTimeCount += 1;
      }
    }
  }
  return history;
}

/**
 * Scores a customer from their replayed plans. `riskFactors` lists `{ kind, label, points }` for
 * each factor that applies; the points sum to the score before it is capped at 100.
 */
export function calculateRisk({ plans, hasGuarantor }) {
  const { onTimeCount, lateCount, scoredDaysLate } = countRepaymentHistory(plans);
  const defaultedCount = plans.filter((plan) => plan.status === 'defaulted').length;
  const riskFactors = [
    { kind: 'base', label: 'Starting score', points: BASE_SCORE },
    {
      kind: 'on_time',
      label: `${formatCount(onTimeCount, 'installment')} paid on time`,
      points: -Math.min(BASE_SCORE, onTimeCount * POINTS_PER_ON_TIME_INSTALLMENT),
    },
    {
      kind: 'late',
      label: `${formatCount(lateCount, 'installment')} late`,
      points: scoredDaysLate * POINTS_PER_DAY_LATE,
    },
    {
      kind: 'defaulted',
      label: `${formatCount(defaultedCount, 'plan')} defaulted`,
      points: defaultedCount * POINTS_PER_DEFAULTED_PLAN,
    },
    {
      kind: 'no_guarantor',
      label: 'No guarantor',
      points: hasGuarantor ? 0 : POINTS_WITHOUT_GUARANTOR,
    },
  ].filter((factor) => factor.points !== 0);
  const totalPoints = riskFactors.reduce((sum, factor) => sum + factor.points, 0);
  const riskScore = Math.min(MAX_SCORE, totalPoints);
  return { riskScore, riskBand: getRiskBand(riskScore), riskFactors };
}
