import type { ErrorBody, ErrorCode } from '@atamakin/models';
import type {
  FastifyError,
  FastifyReply,
  FastifyRequest,
  FastifySchemaValidationError,
} from 'fastify';
import { ApiError } from '../api-error';

const STATUS_OF: Record<ErrorCode, number> = {
  invalid: 400,
  badCredentials: 401,
  signedOut: 401,
  locked: 403,
  notFound: 404,
  emailTaken: 409,
  proofInUse: 409,
  tooLarge: 413,
  proofRefused: 422,
  throttled: 429,
  serverError: 500,
  unavailable: 503,
};

const SEND_JSON = 'Send a JSON object as the body, with Content-Type: application/json';

/** Names the first bad field. Only a body can be wrong as a whole. */
export function describeInvalidRequest([issue]: FastifySchemaValidationError[]): Error {
  const field = issue.instancePath.slice(1);
  return new Error(field === '' ? SEND_JSON : `${field}: ${issue.message}`);
}

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const body = toErrorBody(error);
  const status = STATUS_OF[body.code];
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  reply.code(status).send(body);
}

function toErrorBody(error: FastifyError | ApiError): ErrorBody {
  const { message } = error;
  if (error instanceof ApiError) return { code: error.code, message };
  const status = error.statusCode ?? 500;
  if (status === 413) return { code: 'tooLarge', message };
  if (status === 415) return { code: 'invalid', message: SEND_JSON };
  if (status < 500) return { code: 'invalid', message };
  return { code: 'serverError', message: 'The server could not finish this request. Try again' };
}
