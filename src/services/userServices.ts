import type { UserContext } from './userContext';

/** The services of the signed-in member. They are disposed at sign-out. */
export interface UserServices {
  context: UserContext;
  dispose(): void;
}

export function createUserServices(context: UserContext): UserServices {
  return {
    context,
    dispose() {},
  };
}
