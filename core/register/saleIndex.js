import { normalizeDigits } from '../digits.js';
import { normalizeIdentifier } from '../search.js';

/** Unlike normalizeIdentifier, this keeps digits apart: khata 10-12 is not 101-2 or 1012. */
const buildKhataKey = (khataNumber) =>
  normalizeIdentifier(normalizeDigits(khataNumber).replace(/(\d)[-.( ]+(?=\d)/g, '$1/'));

const buildSaleKey = (customerId, { productName, saleDate }) =>
  [customerId, saleDate, normalizeIdentifier(productName)].join(' ');

function hasOtherSerial(plan, other) {
  if (!plan.serial || !other.serial) return false;
  return normalizeIdentifier(plan.serial) !== normalizeIdentifier(other.serial);
}

const createLookup = () => ({ saleByKhata: new Map(), salesByKey: new Map() });

function addToLookup({ saleByKhata, salesByKey }, sale) {
  if (sale.plan.khataNumber) saleByKhata.set(buildKhataKey(sale.plan.khataNumber), sale);
  const key = buildSaleKey(sale.customer.id, sale.plan);
  salesByKey.set(key, (salesByKey.get(key) ?? []).concat(sale));
}

/**
 * Finds a sale (`{ customer, plan, row? }`) by khata number, or else by person, product and sale
 * date, among those added from the file and the stored ones of the current batch. Two sales with
 * different khata numbers or serials are never the same one.
 */
export function createSaleIndex() {
  const added = createLookup();
  let stored = createLookup();
  // Stored plans without a khata number that a numbered row has matched, and so no other one can.
  const claimedPlanIds = new Set();

  function setStoredSales(sales) {
    stored = createLookup();
    for (const sale of sales) addToLookup(stored, sale);
  }

  function findSale(customerId, plan) {
    const khataKey = plan.khataNumber && buildKhataKey(plan.khataNumber);
    const sameKhata = stored.saleByKhata.get(khataKey) ?? added.saleByKhata.get(khataKey);
    if (sameKhata) return sameKhata;
    const key = buildSaleKey(customerId, plan);
    const candidates = [stored, added].flatMap(({ salesByKey }) => salesByKey.get(key) ?? []);
    return candidates.find(({ plan: other }) => {
      const hasOtherKhata = plan.khataNumber && (other.khataNumber || claimedPlanIds.has(other.id));
      return !hasOtherKhata && !hasOtherSerial(plan, other);
    });
  }

  function markRepeated(storedSale, plan) {
    if (plan.khataNumber && !storedSale.plan.khataNumber) claimedPlanIds.add(storedSale.plan.id);
  }

  return { setStoredSales, findSale, markRepeated, addSale: (sale) => addToLookup(added, sale) };
}
