import { i18n } from '../i18n';

/** A failed API call. `message` is fit to show the member; `status` is null without a response. */
export class ApiError extends Error {
  constructor({ code, message, status = null, fieldErrors }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fieldErrors = fieldErrors;
    this.isOffline = code === 'offline';
  }
}

/** Builds the error for a call that ended with `response` (`{ status, data }`) or with none. */
export function createApiError(response) {
  if (!response?.status) {
    return new ApiError({ code: 'offline', message: i18n.t('system.offline') });
  }
  // A proxy's error page has a status but none of the API's error fields.
  const { code, message, fieldErrors } = response.data ?? {};
  return new ApiError({
    code: code ?? 'server_error',
    message: message ?? i18n.t('system.serverError'),
    status: response.status,
    fieldErrors,
  });
}
