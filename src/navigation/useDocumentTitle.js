/** Does nothing on Android, which has no document. */
export function useDocumentTitle() {}
