const NAMES_BELOW_TWENTY = (
  'Zero One Two Three Four Five Six Seven Eight Nine Ten ' +
  'Eleven Twelve Thirteen Fourteen Fifteen Sixteen Seventeen Eighteen Nineteen'
).split(' ');
const NAMES_OF_TENS = 'Zero Ten Twenty Thirty Forty Fifty Sixty Seventy Eighty Ninety'.split(' ');
const SCALES = [
  { size: 1_000_000_000, name: 'Arab' },
  { size: 10_000_000, name: 'Crore' },
  { size: 100_000, name: 'Lakh' },
  { size: 1_000, name: 'Thousand' },
  { size: 100, name: 'Hundred' },
];

function spellNumber(number) {
  if (number < 20) return NAMES_BELOW_TWENTY[number];
  if (number < 100) {
    const tens = NAMES_OF_TENS[Math.floor(number / 10)];
    return number % 10 === 0 ? tens : `${tens}-${spellNumber(number % 10)}`;
  }
  const { size, name } = SCALES.find((scale) => number >= scale.size);
  const leadingWords = `${spellNumber(Math.floor(number / size))} ${name}`;
  return number % size === 0 ? leadingWords : `${leadingWords} ${spellNumber(number % size)}`;
}

/** Writes 125000 as on a Pakistani cheque: `Rupees One Lakh Twenty-Five Thousand Only`. */
export function formatAmountInWords(amount) {
  return `Rupees ${spellNumber(amount)} Only`;
}
