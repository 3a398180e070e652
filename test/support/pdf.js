/** Reads what Chromium writes uncompressed in a PDF's dictionaries. */
export function inspectPdf(buffer) {
  const source = buffer.toString('latin1');
  return {
    title: /\/Title \((.*)\)/.exec(source)?.[1],
    pageCount: source.match(/\/Type \/Page\b/g).length,
    pageSizePoints: /\/MediaBox \[0 0 (\S+) (\S+)\]/
      .exec(source)
      .slice(1)
      .map((size) => Math.round(Number(size))),
    fontNames: [
      ...new Set([...source.matchAll(/\/FontName \/\w+\+(\S+)/g)].map((match) => match[1])),
    ].sort(),
    hasImage: source.includes('/Subtype /Image'),
  };
}
