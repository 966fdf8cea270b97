/** An expected failure. Screens choose the athlete's message by `code`. */
export class CodedError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'CodedError';
    this.code = code;
  }
}

/** Returns operation(), and gives `code` to any error of it that is not a CodedError yet. */
export async function runWithErrorCode(code, operation) {
  try {
    return await operation();
  } catch (error) {
    throw error instanceof CodedError
      ? error
      : new CodedError(code, error.message, { cause: error });
  }
}
