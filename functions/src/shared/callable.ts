import type { Firestore } from 'firebase-admin/firestore';
import { onCall, type CallableFunction, type CallableRequest } from 'firebase-functions/v2/https';
import * as z from 'zod/mini';

import { createHandlerContext, type CallerContext } from './context';
import { getProfileReference } from './profiles';
import { createRefusal } from './refusal';

/** `rider` includes anonymous identities. */
export type CallerRole = 'rider' | 'registered' | 'moderator';

/** Returns the uid of a caller who has `role`, and refuses every other caller. */
export async function authorizeCaller(
  firestore: Firestore,
  auth: CallableRequest['auth'],
  role: CallerRole,
): Promise<string> {
  if (auth === undefined) {
    throw createRefusal('signInRequired', 'The request has no ID token');
  }
  if (role === 'registered' && auth.token.firebase.sign_in_provider === 'anonymous') {
    throw createRefusal('accountRequired', "The caller's sign_in_provider is anonymous");
  }
  if (role === 'moderator') {
    // A revoked claim stays in the token for up to an hour, so the profile must agree.
    const profile = await getProfileReference(firestore, auth.uid).get();
    if (auth.token.isModerator !== true || profile.get('isModerator') !== true) {
      throw createRefusal('moderatorRequired', 'isModerator is not true in the claim and profile');
    }
  }
  return auth.uid;
}

/** Creates a callable that checks the caller's `role` and the request before `handleRequest`. */
export function createCallable<Request, Response>(
  role: CallerRole,
  requestSchema: z.ZodMiniType<Request>,
  handleRequest: (context: CallerContext, request: Request) => Promise<Response>,
): CallableFunction<unknown, Promise<Response>> {
  return onCall(async ({ auth, data }) => {
    const context = createHandlerContext();
    const userId = await authorizeCaller(context.firestore, auth, role);
    const request = requestSchema.safeParse(data);
    if (!request.success) {
      throw createRefusal('invalidRequest', z.prettifyError(request.error));
    }
    return handleRequest({ ...context, userId }, request.data);
  });
}
