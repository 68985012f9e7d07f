import type { SecretParam } from 'firebase-functions/params';

/** A dependency that is created on first use, so that other functions' cold starts do not pay for it. */
export interface Resource<Value> {
  /** A function that calls `load` must list these in its `secrets` option. */
  secrets: SecretParam[];
  load(): Promise<Value>;
}

/** Calls `createValue` once per process, and again only after it has failed. */
export function defineResource<Value>(
  createValue: () => Promise<Value>,
  secrets: SecretParam[] = [],
): Resource<Value> {
  let pendingValue: Promise<Value> | null = null;
  return {
    secrets,
    load() {
      pendingValue ??= createValue().catch(error => {
        pendingValue = null;
        throw error;
      });
      return pendingValue;
    },
  };
}
