import { DomainError } from '@seedleaf/domain';
import { ApiError } from '../../api';
import { i18n } from '../../i18n';

/** Only API and domain errors carry a message written for the member. */
export function getErrorMessage(error) {
  if (typeof error === 'string') return error;
  const hasMemberMessage = error instanceof ApiError || error instanceof DomainError;
  return hasMemberMessage ? error.message : i18n.t('common.unexpectedError');
}
