/** A reason not to start that the operator can mend. It is printed as it is, without a stack trace. */
export class StartError extends Error {
  override readonly name = 'StartError';
}
