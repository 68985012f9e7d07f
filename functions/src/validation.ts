import type { z } from 'zod';

/** Names the first invalid field and its rule, never its value. */
export function describeFirstIssue({ issues: [issue] }: z.ZodError): string {
  return issue.path.length > 0
    ? `${issue.path.join('.')}: ${issue.message}`
    : issue.message;
}

export function hasErrorCode(error: unknown, code: string | number): boolean {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    error.code === code
  );
}
