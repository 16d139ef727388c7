import { useMutation } from '@tanstack/react-query';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { getAdapters } from '../adapters';
import { ApiError, type ApiErrorCode } from '../api/ApiError';
import { getErrorMessage } from '../api/errorMessages';

interface FormSubmissionOptions<Input extends FieldValues, Output> {
  send: (values: Output) => Promise<unknown>;
  /** Runs only while the form is still on screen, so it may navigate. */
  onSuccess?: (values: Output) => void;
  /** The field under which each of the server's refusals appears. */
  errorFields?: Partial<Record<ApiErrorCode, FieldPath<Input>>>;
}

export interface FormSubmission {
  submit: () => void;
  isPending: boolean;
  /** A failure that belongs to no field. */
  error: unknown;
  clearError: () => void;
  /** Nothing is being sent or has been accepted, so leaving would lose the input. */
  isUnsent: boolean;
}

/** Validates and sends a form, one request at a time. */
export function useFormSubmission<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  { send, onSuccess, errorFields = {} }: FormSubmissionOptions<Input, Output>,
): FormSubmission {
  // The variables may hold a password, so they leave the cache with the form.
  const mutation = useMutation({ mutationFn: send, gcTime: 0 });
  const getErrorField = (error: unknown): FieldPath<Input> | undefined =>
    error instanceof ApiError ? errorFields[error.code] : undefined;

  const sendValues = (values: Output): void =>
    mutation.mutate(values, {
      onSuccess: () => onSuccess?.(values),
      onError: (error) => {
        getAdapters().system.playHaptic('error');
        const field = getErrorField(error);
        if (field) form.setError(field, { message: getErrorMessage(error) }, { shouldFocus: true });
      },
    });

  return {
    submit: () => {
      if (!mutation.isPending) void form.handleSubmit(sendValues)();
    },
    isPending: mutation.isPending,
    error: getErrorField(mutation.error) ? null : mutation.error,
    clearError: mutation.reset,
    isUnsent: !mutation.isPending && !mutation.isSuccess,
  };
}
