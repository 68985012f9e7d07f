export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

export interface Limits {
  codesPerAddressPerHour: number;
  wrongAttemptsPerCode: number;
  wrongAttemptsPerAddressPerDay: number;
  /** Calls of requestCode and verifyCode together. */
  signInRequestsPerIpPerHour: number;
  /** Counted per function in each instance's memory, so that no request costs a write. */
  requestsPerMemberPerMinute: number;
  /** The number of task chains that analyze one inspection side by side. */
  analysisConcurrency: number;
  /** Batch records are stored by index: change this only while no analysis is unfinished. */
  imagesPerBatch: number;
  /** After this many attempts at one analysis task, the inspection is `failed`. */
  attemptsPerTask: number;
}

export const PRODUCTION_LIMITS: Limits = {
  codesPerAddressPerHour: 5,
  wrongAttemptsPerCode: 5,
  wrongAttemptsPerAddressPerDay: 20,
  signInRequestsPerIpPerHour: 100,
  // 100 images a second is 280 Mbit/s, more than 3 parallel transfers from a phone reach.
  requestsPerMemberPerMinute: 6000,
  analysisConcurrency: 16,
  imagesPerBatch: 50,
  attemptsPerTask: 5,
};
