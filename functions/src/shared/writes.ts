import {
  GrpcStatus,
  type DocumentData,
  type DocumentReference,
  type Precondition,
  type SetOptions,
  type WriteBatch,
} from 'firebase-admin/firestore';

/** What `Transaction` and `WriteBatch` have in common. */
export interface DocumentWriter {
  set(reference: DocumentReference, data: DocumentData, options: SetOptions): unknown;
  update(reference: DocumentReference, data: DocumentData, precondition?: Precondition): unknown;
}

const CONFLICT_CODES: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ALREADY_EXISTS,
];

/** Returns `false`, and writes nothing, if a document no longer meets its precondition. */
export async function commitUnlessConflict(batch: WriteBatch): Promise<boolean> {
  try {
    await batch.commit();
    return true;
  } catch (error) {
    if (CONFLICT_CODES.includes((error as { code?: unknown }).code)) {
      return false;
    }
    throw error;
  }
}
