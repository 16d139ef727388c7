import type { ReactElement } from 'react';
import { ErrorBanner } from './Banner';
import { Button } from './Button';
import type { FormSubmission } from './useFormSubmission';

interface SubmitButtonProps {
  label: string;
  submission: FormSubmission;
  disabled?: boolean;
  variant?: 'primary' | 'destructive';
}

/** A form's button, under the failure that belongs to no field. */
export function SubmitButton({ submission, ...props }: SubmitButtonProps): ReactElement {
  return (
    <>
      <ErrorBanner error={submission.error} />
      <Button loading={submission.isPending} onPress={submission.submit} {...props} />
    </>
  );
}
