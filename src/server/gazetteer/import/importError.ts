/** The input file cannot be imported. The message names the cause for the operator. */
export class ImportError extends Error {
  override readonly name = 'ImportError';
}
