import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { getErrorMessage } from '../feedback/getErrorMessage';

export function useSchemaForm(schema, defaultValues) {
  return useForm({ resolver: zodResolver(schema), defaultValues, mode: 'onTouched' });
}

/** Shows each of `error.fieldErrors` beside its field, and anything else in FormError. */
function applyServerError(form, error) {
  const fieldErrors = Object.entries(error.fieldErrors ?? {});
  const formMessages = fieldErrors.length === 0 ? [getErrorMessage(error)] : [];
  for (const [name, message] of fieldErrors) {
    if (form.getValues(name) === undefined) formMessages.push(message);
    else form.setError(name, { type: 'server', message });
  }
  if (formMessages.length > 0) form.setError('root.server', { message: formMessages.join(' ') });
}

/** Returns a handler that validates `form`, ignores repeated presses and shows what `onSubmit` throws. */
export function useFormSubmit(form, onSubmit) {
  const isSubmittingRef = useRef(false);

  async function submitValues(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      applyServerError(form, error);
    }
  }

  return async function submitForm() {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    try {
      await form.handleSubmit(submitValues)();
    } finally {
      isSubmittingRef.current = false;
    }
  };
}
