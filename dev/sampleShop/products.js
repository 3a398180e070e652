import { getCyclicItem } from './people.js';

const PRODUCTS = [
  { productName: 'Samsung Galaxy A16', category: 'mobile', cashPrice: 54_000 },
  { productName: 'Dawlance refrigerator 9178', category: 'appliance', cashPrice: 96_000 },
  { productName: 'Honda CD 70', category: 'motorcycle', cashPrice: 160_000 },
  { productName: 'Infinix Hot 50', category: 'mobile', cashPrice: 39_000 },
  { productName: 'TCL 43-inch LED TV', category: 'electronics', cashPrice: 72_000 },
  { productName: 'Haier 1.5 ton inverter AC', category: 'appliance', cashPrice: 175_000 },
  { productName: 'Vivo Y28', category: 'mobile', cashPrice: 48_000 },
  { productName: 'Sheesham bedroom set', category: 'furniture', cashPrice: 210_000 },
  { productName: 'Super Asia washing machine', category: 'appliance', cashPrice: 34_000 },
  { productName: 'Honda CG 125', category: 'motorcycle', cashPrice: 238_000 },
  { productName: 'Solar panels with 3 kW inverter', category: 'other', cashPrice: 320_000 },
];

function buildIdentifiers(category, index) {
  if (category === 'furniture') return {};
  if (category !== 'motorcycle') return { serial: `R58X${204_118 + index * 733}` };
  return {
    engineNumber: `E${7_310_245 + index * 311}`,
    chassisNumber: `JH${552_019 + index * 417}`,
    registrationNumber: `LEN-${2_140 + index * 37}`,
  };
}

export function buildProduct(index) {
  const product = getCyclicItem(PRODUCTS, index);
  return { ...product, ...buildIdentifiers(product.category, index) };
}
