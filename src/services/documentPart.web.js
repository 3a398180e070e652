/**
 * Returns a picked document as a multipart file. It is a copy, because a browser refuses to upload
 * a file that was saved again after it was picked.
 */
export async function createDocumentPart({ file, name }) {
  return new File([await file.arrayBuffer()], name);
}
