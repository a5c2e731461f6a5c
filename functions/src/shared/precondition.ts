import { GrpcStatus } from 'firebase-admin/firestore';

/**
 * Awaits a `write` that has a `lastUpdateTime` precondition. Returns false if it was refused
 * because the document has since been changed or deleted.
 */
export async function awaitConditionalWrite(write: Promise<unknown>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    const { code } = error as { code?: GrpcStatus };
    if (code === GrpcStatus.FAILED_PRECONDITION || code === GrpcStatus.NOT_FOUND) return false;
    throw error;
  }
}
