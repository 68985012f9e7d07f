import type { Firestore } from 'firebase-admin/firestore';
import type { EventEmitter } from 'node:events';

export interface FirestoreUsage {
  readCount: number;
  writeCount: number;
}

/** The part of gRPC's `CallProperties` that the counting needs. */
interface GrpcCall {
  methodDefinition: { path: string };
  argument?: { documents?: unknown[]; writes?: unknown[] };
  call: EventEmitter;
}

/**
 * Counts the requests of `firestore` as they are billed, except for listeners. Call it before the
 * first request. A query costs one read per document, and one when it finds none.
 */
export function trackFirestoreUsage(firestore: Firestore): FirestoreUsage {
  const usage = { readCount: 0, writeCount: 0 };

  function countQueryReads(responses: EventEmitter): void {
    let documentCount = 0;
    usage.readCount++;
    responses.on('data', ({ document }) => {
      if (document && ++documentCount > 1) {
        usage.readCount++;
      }
    });
  }

  function countCall(grpcCall: GrpcCall): GrpcCall {
    const { methodDefinition, argument, call } = grpcCall;
    usage.readCount += argument?.documents?.length ?? 0;
    usage.writeCount += argument?.writes?.length ?? 0;
    if (/\/Run(Aggregation)?Query$/.test(methodDefinition.path)) {
      countQueryReads(call);
    }
    return grpcCall;
  }

  firestore.settings({ 'grpc.callInvocationTransformer': countCall });
  return usage;
}
