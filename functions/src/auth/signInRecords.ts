import { SIGN_IN_CODE_LIFETIME_MS } from '@kerbline/contract';
import type { DocumentReference } from 'firebase-admin/firestore';
import { createHmac, timingSafeEqual } from 'node:crypto';
import { z } from 'zod';
import { Refusal } from '../callable/refusal';
import type { FunctionDependencies } from '../dependencies';
import { DAY_MS, HOUR_MS } from '../limits';

const timesSchema = z.array(z.number()).default([]);

/** `signInRequests/{keyed hash of the IP address}`. */
const ipRecordSchema = z.object({ requestTimes: timesSchema }).prefault({});

/** `signInCodes/{keyed hash of the e-mail address}`. */
const addressRecordSchema = z
  .object({
    activeCode: z
      .object({
        hash: z.string(),
        expiresAt: z.number(),
        wrongAttemptCount: z.number(),
      })
      .nullable()
      .default(null),
    requestTimes: timesSchema,
    wrongAttemptTimes: timesSchema,
  })
  .prefault({});

async function computeKeyedHash(
  { signInCodeKey }: FunctionDependencies,
  ...values: string[]
): Promise<string> {
  return createHmac('sha256', await signInCodeKey.load())
    .update(JSON.stringify(values))
    .digest('hex');
}

async function getAddressRecordRef(
  dependencies: FunctionDependencies,
  email: string,
): Promise<DocumentReference> {
  return dependencies.firestore
    .collection('signInCodes')
    .doc(await computeKeyedHash(dependencies, email));
}

function selectTimesAfter(times: number[], startMs: number): number[] {
  return times.filter(timeMs => timeMs > startMs);
}

/** Firestore's TTL policy deletes a record at `deleteAt`, when none of its entries counts any more. */
function addDeletionTime(record: object, nowMs: number): object {
  return { ...record, deleteAt: new Date(nowMs + DAY_MS) };
}

/** Counts a sign-in request, or refuses it when `ipAddress` has reached its hourly limit. */
export async function countIpRequest(
  dependencies: FunctionDependencies,
  ipAddress: string,
): Promise<void> {
  const { firestore, limits, getNowMs } = dependencies;
  const recordRef = firestore
    .collection('signInRequests')
    .doc(await computeKeyedHash(dependencies, ipAddress));
  await firestore.runTransaction(async transaction => {
    const record = ipRecordSchema.parse(
      (await transaction.get(recordRef)).data(),
    );
    const nowMs = getNowMs();
    const requestTimes = selectTimesAfter(record.requestTimes, nowMs - HOUR_MS);
    if (requestTimes.length >= limits.signInRequestsPerIpPerHour) {
      throw new Refusal(
        'rate_limited',
        `the limit is ${limits.signInRequestsPerIpPerHour} sign-in requests per hour and IP address`,
      );
    }
    transaction.set(
      recordRef,
      addDeletionTime({ requestTimes: [...requestTimes, nowMs] }, nowMs),
    );
  });
}

/** Makes `code` the only valid code of `email`, or refuses when the address has reached its hourly limit. */
export async function storeCode(
  dependencies: FunctionDependencies,
  email: string,
  code: string,
): Promise<void> {
  const { firestore, limits, getNowMs } = dependencies;
  const recordRef = await getAddressRecordRef(dependencies, email);
  const hash = await computeKeyedHash(dependencies, email, code);
  await firestore.runTransaction(async transaction => {
    const record = addressRecordSchema.parse(
      (await transaction.get(recordRef)).data(),
    );
    const nowMs = getNowMs();
    const requestTimes = selectTimesAfter(record.requestTimes, nowMs - HOUR_MS);
    if (requestTimes.length >= limits.codesPerAddressPerHour) {
      throw new Refusal(
        'rate_limited',
        `the limit is ${limits.codesPerAddressPerHour} codes per hour and e-mail address`,
      );
    }
    const activeCode = {
      hash,
      expiresAt: nowMs + SIGN_IN_CODE_LIFETIME_MS,
      wrongAttemptCount: 0,
    };
    transaction.set(
      recordRef,
      addDeletionTime(
        { ...record, activeCode, requestTimes: [...requestTimes, nowMs] },
        nowMs,
      ),
    );
  });
}

/**
 * Returns whether `code` is the valid code of `email`, and invalidates it if so.
 * The comparison and its count commit together, so concurrent attempts gain nothing.
 */
export async function consumeCode(
  dependencies: FunctionDependencies,
  email: string,
  code: string,
): Promise<boolean> {
  const { firestore, limits, getNowMs } = dependencies;
  const recordRef = await getAddressRecordRef(dependencies, email);
  const hash = await computeKeyedHash(dependencies, email, code);
  return firestore.runTransaction(async transaction => {
    const record = addressRecordSchema.parse(
      (await transaction.get(recordRef)).data(),
    );
    const nowMs = getNowMs();
    const wrongAttemptTimes = selectTimesAfter(
      record.wrongAttemptTimes,
      nowMs - DAY_MS,
    );
    if (wrongAttemptTimes.length >= limits.wrongAttemptsPerAddressPerDay) {
      throw new Refusal(
        'rate_limited',
        `the limit is ${limits.wrongAttemptsPerAddressPerDay} wrong attempts per day and e-mail address`,
      );
    }
    const { activeCode } = record;
    if (
      !activeCode ||
      nowMs >= activeCode.expiresAt ||
      activeCode.wrongAttemptCount >= limits.wrongAttemptsPerCode
    ) {
      return false;
    }
    const isCorrect = timingSafeEqual(
      Buffer.from(hash),
      Buffer.from(activeCode.hash),
    );
    const changes = isCorrect
      ? { activeCode: null }
      : {
          activeCode: {
            ...activeCode,
            wrongAttemptCount: activeCode.wrongAttemptCount + 1,
          },
          wrongAttemptTimes: [...wrongAttemptTimes, nowMs],
        };
    transaction.update(recordRef, addDeletionTime(changes, nowMs));
    return isCorrect;
  });
}
