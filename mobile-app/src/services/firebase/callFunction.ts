import {
  CALLABLES,
  type CallableName,
  type CallableRequest,
  type CallableResponse,
} from '@gleisfunk/domain';
import { httpsCallable, type Functions } from 'firebase/functions';

const DEFAULT_TIMEOUT_MS = 20_000;

/** Calls a callable and parses its response. `getRefusalReason` reads a rejection's reason. */
export async function callFunction<Name extends CallableName>(
  functions: Functions,
  name: Name,
  request: CallableRequest<Name>,
  timeoutMs: number = DEFAULT_TIMEOUT_MS,
): Promise<CallableResponse<Name>> {
  const response = await httpsCallable(functions, name, { timeout: timeoutMs })(request);
  return CALLABLES[name].response.parse(response.data) as CallableResponse<Name>;
}
