import type { User } from '@kerbline/contract';
import {
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { z } from 'zod';
import type { FunctionDependencies } from '../dependencies';
import { describeFirstIssue } from '../validation';
import { authenticateMember } from './authenticateMember';
import { Refusal } from './refusal';

const DEFAULT_OPTIONS: CallableOptions = {
  memory: '512MiB',
  cpu: 1,
  concurrency: 80,
  maxInstances: 10,
  timeoutSeconds: 60,
};

export type Callable<Response> = CallableFunction<unknown, Promise<Response>>;

interface CallableDefinition<Caller, Request, Response> {
  schema: z.ZodType<Request>;
  handle(
    dependencies: FunctionDependencies,
    caller: Caller,
    request: Request,
  ): Promise<Response>;
  options?: CallableOptions;
}

interface MemberCallableDefinition<
  Request,
  Response,
> extends CallableDefinition<User, Request, Response> {
  /** Replaces `limits.requestsPerMemberPerMinute` for a costly function. */
  requestsPerMinute?: number;
}

export interface AnonymousCaller {
  ipAddress: string;
}

function parseRequest<Request>(
  schema: z.ZodType<Request>,
  data: unknown,
): Request {
  const result = schema.safeParse(data);
  if (!result.success) {
    throw new Refusal('invalid_request', describeFirstIssue(result.error));
  }
  return result.data;
}

/** Google's front end appends the peer's address; every earlier entry is the client's own claim. */
function getIpAddress({ rawRequest }: CallableRequest): string {
  const forwardedAddresses = String(
    rawRequest.headers['x-forwarded-for'] ?? '',
  );
  return forwardedAddresses
    .slice(forwardedAddresses.lastIndexOf(',') + 1)
    .trim();
}

function defineCallable<Response>(
  { region }: FunctionDependencies,
  options: CallableOptions | undefined,
  handleCall: (call: CallableRequest<unknown>) => Promise<Response>,
): Callable<Response> {
  return onCall({ ...DEFAULT_OPTIONS, region, ...options }, async call => {
    try {
      return await handleCall(call);
    } catch (error) {
      if (error instanceof Refusal) {
        logger.warn('request refused', {
          reason: error.reason,
          detail: error.message,
          userId: call.auth?.uid,
        });
      }
      throw error;
    }
  });
}

/** Defines a function that needs no sign-in. `handle` must apply its own rate limit. */
export function definePublicCallable<Request, Response>(
  dependencies: FunctionDependencies,
  {
    schema,
    handle,
    options,
  }: CallableDefinition<AnonymousCaller, Request, Response>,
): Callable<Response> {
  return defineCallable(dependencies, options, async call =>
    handle(
      dependencies,
      { ipAddress: getIpAddress(call) },
      parseRequest(schema, call.data),
    ),
  );
}

/** Defines a function for active members. `handle` must check the member's access to each record. */
export function defineMemberCallable<Request, Response>(
  dependencies: FunctionDependencies,
  {
    schema,
    handle,
    options,
    requestsPerMinute = dependencies.limits.requestsPerMemberPerMinute,
  }: MemberCallableDefinition<Request, Response>,
): Callable<Response> {
  const rateLimiter = new RateLimiterMemory({
    points: requestsPerMinute,
    duration: 60,
  });
  return defineCallable(dependencies, options, async ({ auth, data }) => {
    if (!auth) {
      throw new Refusal('sign_in_required', 'the request has no ID token');
    }
    await rateLimiter.consume(auth.uid).catch(() => {
      throw new Refusal(
        'rate_limited',
        `the limit is ${requestsPerMinute} requests per minute`,
      );
    });
    const member = await authenticateMember(dependencies.firestore, auth);
    return handle(dependencies, member, parseRequest(schema, data));
  });
}
