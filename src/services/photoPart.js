/** Returns a JPEG data URI as a multipart file, in the form that React Native's FormData takes. */
export function createPhotoPart(dataUri) {
  return { uri: dataUri, name: 'photo.jpg', type: 'image/jpeg' };
}
