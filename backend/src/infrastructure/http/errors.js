import { DomainError } from '@seedleaf/domain';

const CLIENT_ERRORS_BY_STATUS = {
  400: ['malformed_request', "The request is malformed, so we couldn't read it."],
  413: ['request_too_large', 'The request is too large.'],
  415: ['unsupported_content_type', "The request's content type isn't supported here."],
};

const STORAGE_FULL_CODES = ['ENOSPC', 'EDQUOT', '53100'];
// PostgreSQL is unreachable, restarting or out of connections, or a lock wait timed out.
const UNAVAILABLE_CODES = ['ECONNREFUSED', '57P01', '57P02', '57P03', '53300', '55P03'];

/** The DomainError to answer for any thrown `error`. It never repeats an internal message. */
function convertError(error) {
  if (error instanceof DomainError) return error;
  const status = error.statusCode;
  if (status >= 400 && status < 500) {
    const [code, message] = CLIENT_ERRORS_BY_STATUS[status] ?? CLIENT_ERRORS_BY_STATUS[400];
    return new DomainError(code, message, { status });
  }
  if (STORAGE_FULL_CODES.includes(error.code)) {
    const message = "We're out of storage space, so nothing was saved. Please try again later.";
    return new DomainError('storage_full', message, { status: 507 });
  }
  if (UNAVAILABLE_CODES.includes(error.code)) {
    const message = 'Seedleaf is busy at the moment. Please try again shortly.';
    return new DomainError('unavailable', message, { status: 503 });
  }
  const message = 'Something went wrong on our side. Please try again.';
  return new DomainError('internal_error', message, { status: 500 });
}

export function handleError(thrownError, request, reply) {
  const error = convertError(thrownError);
  if (error.status >= 500) request.log.error({ err: thrownError }, 'request failed');
  return reply.code(error.status).type('application/json; charset=utf-8').send(error.toJSON());
}
