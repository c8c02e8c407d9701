import type { Functions } from 'firebase/functions';

import { callFunction } from './callFunction';

const TIMEOUT_MS = 8000;

export async function fetchServerTime(functions: Functions): Promise<number> {
  const response = await callFunction(functions, 'getServerTime', {}, TIMEOUT_MS);
  return response.now;
}
