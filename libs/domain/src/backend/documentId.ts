/** Replaces the path separator, which a document id cannot hold. firestore.rules repeats this. */
export function escapeDocumentId(value: string): string {
  return value.replace(/\//g, '|');
}
