import { normalizeDigits } from '../digits.js';
import { normalizeIdentifier } from '../search.js';
import { MultiMap } from './MultiMap.js';

/** Unlike normalizeIdentifier, this keeps digits apart: khata 10-12 is not 101-2 or 1012. */
const buildKhataKey = (khataNumber) =>
  normalizeIdentifier(normalizeDigits(khataNumber).replace(/(\d)[-.( ]+(?=\d)/g, '$1/'));

const buildSaleKey = (customerId, { productName, saleDate }) =>
  [customerId, saleDate, normalizeIdentifier(productName)].join(' ');

function hasOtherSerial(plan, other) {
  if (!plan.serial || !other.serial) return false;
  return normalizeIdentifier(plan.serial) !== normalizeIdentifier(other.serial);
}

const createLookup = () => ({ saleByKhata: new Map(), salesByKey: new MultiMap() });

function addToLookup({ saleByKhata, salesByKey }, customerId, plan, sale) {
  if (plan.khataNumber) saleByKhata.set(buildKhataKey(plan.khataNumber), sale);
  salesByKey.add(buildSaleKey(customerId, plan), sale);
}

/**
 * Finds a sale by khata number, or else by person, product and sale date, among those added from the
 * file and the stored ones of the current batch. Two sales with different khata numbers or serials
 * are never the same one. A found sale has `khataNumber` and `serial`, and either the `row` that
 * added it or its stored `planId` and `customer`.
 */
export function createSaleIndex() {
  const added = createLookup();
  let stored = createLookup();
  // Stored plans without a khata number that a numbered row has matched, and so no other one can.
  const claimedPlanIds = new Set();

  function setStoredSales(sales) {
    stored = createLookup();
    for (const { customer, plan } of sales) {
      const { id: planId, khataNumber, serial } = plan;
      addToLookup(stored, customer.id, plan, { khataNumber, serial, planId, customer });
    }
  }

  function addSale(customerId, plan, row) {
    const { khataNumber, serial } = plan;
    addToLookup(added, customerId, plan, { khataNumber, serial, row });
  }

  function findSale(customerId, plan) {
    const khataKey = plan.khataNumber && buildKhataKey(plan.khataNumber);
    const sameKhata = stored.saleByKhata.get(khataKey) ?? added.saleByKhata.get(khataKey);
    if (sameKhata) return sameKhata;
    const key = buildSaleKey(customerId, plan);
    const candidates = [stored, added].flatMap(({ salesByKey }) => salesByKey.get(key));
    return candidates.find((other) => {
      const hasOtherKhata =
        plan.khataNumber && (other.khataNumber || claimedPlanIds.has(other.planId));
      return !hasOtherKhata && !hasOtherSerial(plan, other);
    });
  }

  function markRepeated(storedSale, plan) {
    if (plan.khataNumber && !storedSale.khataNumber) claimedPlanIds.add(storedSale.planId);
  }

  return { setStoredSales, addSale, findSale, markRepeated };
}
