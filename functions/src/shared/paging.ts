import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const DEFAULT_PAGE_SIZE = 200;

/** Firestore's limit on the values of an `in` filter. */
export const MAX_IN_FILTER_SIZE = 30;

/** Yields all results of `query` in non-empty pages. The caller may change or delete them. */
export async function* readPages(
  query: Query,
  pageSize = DEFAULT_PAGE_SIZE,
): AsyncGenerator<QueryDocumentSnapshot[]> {
  let pageQuery = query.limit(pageSize);
  for (;;) {
    const { docs } = await pageQuery.get();
    if (docs.length > 0) {
      yield docs;
    }
    if (docs.length < pageSize) {
      return;
    }
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
}

/** Deletes all results of `query`, one batch a page. */
export async function deleteQueryResults(query: Query): Promise<void> {
  for await (const documents of readPages(query)) {
    const batch = query.firestore.batch();
    documents.forEach((document) => batch.delete(document.ref));
    await batch.commit();
  }
}
