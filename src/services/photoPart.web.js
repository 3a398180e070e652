/** Returns a JPEG data URI as a multipart file. */
export function createPhotoPart(dataUri) {
  const binaryText = atob(dataUri.slice(dataUri.indexOf(',') + 1));
  const bytes = Uint8Array.from(binaryText, (character) => character.charCodeAt(0));
  return new File([bytes], 'photo.jpg', { type: 'image/jpeg' });
}
