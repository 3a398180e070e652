import { normalizeDigits } from '../digits.js';
import { normalizeIdentifier } from '../search.js';
import { MultiMap } from './MultiMap.js';

/** Unlike normalizeIdentifier, this keeps digits apart: khata 10-12 is not 101-2 or 1012. */
const buildKhataKey = (khataNumber) =>
  normalizeIdentifier(normalizeDigits(khataNumber).replace(/(\d)[-.( ]+(?=\d)/g, '$1/'));

const buildSaleKey = (customerId, { productName, saleDate }) =>
  [customerId, saleDate, normalizeIdentifier(productName)].join(' ');

const createLookup = () => ({ saleByKhata: new Map(), salesByKey: new MultiMap() });

/**
 * Finds a sale by khata number, or else by person, product and sale date, among those added from the
 * file and the stored ones of the current batch. Two sales with different khata numbers or serials
 * are never the same one. A found sale has `khataKey` and `serialKey`, and either the `row` that
 * added it or its stored `planId` and `customer`.
 */
export function createSaleIndex(hashKey) {
  const added = createLookup();
  let stored = createLookup();
  // Stored plans without a khata number that a numbered row has matched, and so no other one can.
  const claimedPlanIds = new Set();

  const hashKhata = ({ khataNumber }) => khataNumber && hashKey(buildKhataKey(khataNumber));
  const hashSerial = ({ serial }) => serial && hashKey(normalizeIdentifier(serial));

  function addToLookup({ saleByKhata, salesByKey }, customerId, plan, sale) {
    if (sale.khataKey) saleByKhata.set(sale.khataKey, sale);
    salesByKey.add(hashKey(buildSaleKey(customerId, plan)), sale);
  }

  function setStoredSales(sales) {
    stored = createLookup();
    for (const { customer, plan } of sales) {
      const sale = {
        khataKey: hashKhata(plan),
        serialKey: hashSerial(plan),
        planId: plan.id,
        customer,
      };
      addToLookup(stored, customer.id, plan, sale);
    }
  }

  function addSale(customerId, plan, row) {
    const sale = { khataKey: hashKhata(plan), serialKey: hashSerial(plan), row };
    addToLookup(added, customerId, plan, sale);
  }

  function findSale(customerId, plan) {
    const khataKey = hashKhata(plan);
    const sameKhata = stored.saleByKhata.get(khataKey) ?? added.saleByKhata.get(khataKey);
    if (sameKhata || !customerId) return sameKhata;
    const key = hashKey(buildSaleKey(customerId, plan));
    const serialKey = hashSerial(plan);
    const candidates = [stored, added].flatMap(({ salesByKey }) => salesByKey.get(key));
    return candidates.find((other) => {
      const hasOtherKhata = khataKey && (other.khataKey || claimedPlanIds.has(other.planId));
      const hasOtherSerial = serialKey && other.serialKey && serialKey !== other.serialKey;
      return !hasOtherKhata && !hasOtherSerial;
    });
  }

  function markRepeated(storedSale, plan) {
    if (plan.khataNumber && !storedSale.khataKey) claimedPlanIds.add(storedSale.planId);
  }

  return { setStoredSales, addSale, findSale, markRepeated };
}
