/** A fault in a file or option that the operator can correct. Commands print it without a stack. */
export class InputError extends Error {
  override name = 'InputError';
}
