import { GrpcStatus, type Firestore } from 'firebase-admin/firestore';

/**
 * About one lock conflict in 60 ends a read with this emulator error, which the SDK does not retry.
 * This reports it as `ABORTED`, Firestore's status for contention.
 */
export function retryClosedTransactions(firestore: Firestore) {
  const runTransaction = firestore.runTransaction.bind(firestore);
  firestore.runTransaction = (perform, options) =>
    runTransaction(
      (transaction) =>
        perform(transaction).catch((error) => {
          if (error.message.includes('Transaction is invalid or closed'))
            error.code = GrpcStatus.ABORTED;
          throw error;
        }),
      options,
    );
}
