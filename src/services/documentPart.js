/** Returns a picked document as a multipart file, in the form that React Native's FormData takes. */
export async function createDocumentPart({ uri, name }) {
  return { uri, name, type: 'application/octet-stream' };
}
