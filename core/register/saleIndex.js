import { normalizeDigits } from '../digits.js';
import { normalizeIdentifier } from '../search.js';

/** Unlike normalizeIdentifier, this keeps digits apart: khata 10-12 is not 101-2 or 1012. */
const buildKhataKey = (khataNumber) =>
  normalizeIdentifier(normalizeDigits(khataNumber).replace(/(\d)[-.( ]+(?=\d)/g, '$1/'));

const buildSaleKey = (customerId, { productName, saleDate }) =>
  `${customerId} ${saleDate} ${normalizeIdentifier(productName)}`;

function hasOtherSerial(plan, other) {
  if (!plan.serial || !other.serial) return false;
  return normalizeIdentifier(plan.serial) !== normalizeIdentifier(other.serial);
}

/**
 * Finds a sale (`{ customer, plan, row? }`) by khata number, or else by person, product and sale
 * date. Two sales with different khata numbers or serials are never the same one.
 */
export function createSaleIndex(knownSales) {
  const saleByKhata = new Map();
  const salesByKey = new Map();

  function addSale(sale) {
    if (sale.plan.khataNumber) saleByKhata.set(buildKhataKey(sale.plan.khataNumber), sale);
    const key = buildSaleKey(sale.customer.id, sale.plan);
    salesByKey.set(key, (salesByKey.get(key) ?? []).concat(sale));
  }

  function findSale(customerId, plan) {
    const sameKhata = plan.khataNumber && saleByKhata.get(buildKhataKey(plan.khataNumber));
    const isSameSale = ({ plan: other }) =>
      !(plan.khataNumber && other.khataNumber) && !hasOtherSerial(plan, other);
    return sameKhata || salesByKey.get(buildSaleKey(customerId, plan))?.find(isSameSale);
  }

  for (const sale of knownSales) addSale(sale);
  return { addSale, findSale };
}
