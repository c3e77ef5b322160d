import type { ErrorCode } from '@atamakin/models';

/** A refusal whose code and message are meant for the caller. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function signedOutError(): ApiError {
  return new ApiError('signedOut', 'Sign in to continue');
}
