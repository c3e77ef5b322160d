import { errorBodySchema, type ErrorCode } from '@atamakin/models';
import { isAxiosError } from 'axios';

/** `unreachable` means that no reply came, so the request may or may not have taken effect. */
export type ApiErrorCode = ErrorCode | 'unreachable';

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
  }
}

/** Only a body in our server's shape is a refusal, so a hotspot's 401 signs nobody out. */
export function toApiError(error: unknown): ApiError {
  const response = isAxiosError(error) ? error.response : undefined;
  if (!response) return new ApiError('unreachable', 'The server did not answer');
  const body = errorBodySchema.safeParse(response.data);
  if (body.success) return new ApiError(body.data.code, body.data.message);
  return new ApiError('serverError', `The server answered ${response.status}`);
}

/** The code to word a message from, whatever was thrown. */
export function errorCodeOf(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'serverError';
}
