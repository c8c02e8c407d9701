import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

/** Returns the path of every document, at any depth, whose path or data contains `userId`. */
export async function findUserId(
  parent: Firestore | DocumentReference,
  userId: string,
): Promise<string[]> {
  const paths: string[] = [];
  for (const collection of await parent.listCollections()) {
    // Includes missing documents that still have a subcollection.
    for (const reference of await collection.listDocuments()) {
      const document = await reference.get();
      if (document.exists && (reference.path + JSON.stringify(document.data())).includes(userId)) {
        paths.push(reference.path);
      }
      paths.push(...(await findUserId(reference, userId)));
    }
  }
  return paths;
}
