import { containsUrdu } from './html.js';

const LATIN_FONTS = [
  { fileName: 'Inter-Regular.ttf', family: 'Inter', weight: '400' },
  { fileName: 'Inter-SemiBold.ttf', family: 'Inter', weight: '600' },
  { fileName: 'Inter-Bold.ttf', family: 'Inter', weight: '700' },
];
// One face serves every weight, because synthetic bold fills in Nastaliq's counters.
const URDU_FONT = {
  fileName: 'NotoNastaliqUrdu-Regular.ttf',
  family: 'Noto Nastaliq Urdu',
  weight: '400 700',
};

// Users' text is escaped, so only the letterhead can match.
const LOGO_ELEMENT = /<img class="logo" alt="" src="\/api\/files\/([\da-f-]{36})" \/>/;

/** Returns the file id of the logo that a document's letterhead refers to, or null. */
export function findLogoFileId(documentHtml) {
  return LOGO_ELEMENT.exec(documentHtml)?.[1] ?? null;
}

/**
 * Makes a document ready to show or print. `loadFontUri(fileName)` resolves to the URI of a file
 * in assets/fonts; the Urdu font is loaded only for a document with Urdu in it. Without
 * `logoDataUri`, the logo is left out.
 */
export async function embedAssets(documentHtml, { loadFontUri, logoDataUri }) {
  const fonts = containsUrdu(documentHtml) ? [...LATIN_FONTS, URDU_FONT] : LATIN_FONTS;
  const fontRules = await Promise.all(
    fonts.map(async ({ fileName, family, weight }) => {
      const source = `url("${await loadFontUri(fileName)}")`;
      return `@font-face { font-family: "${family}"; font-weight: ${weight}; src: ${source}; }`;
    }),
  );
  const logoElement = logoDataUri ? `<img class="logo" alt="" src="${logoDataUri}" />` : '';
  return documentHtml
    .replace(LOGO_ELEMENT, () => logoElement)
    .replace('</head>', () => `<style>${fontRules.join('')}</style></head>`);
}
