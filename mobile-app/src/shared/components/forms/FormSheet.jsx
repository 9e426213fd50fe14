import { Text } from '../basics/Text';
import { Sheet } from '../overlays/Sheet';
import { FormFooter } from './formFields';
import { useFormSubmit } from './formHooks';

/** A sheet that passes the valid values of `form` to `onSubmit`, and asks before discarding them. */
export function FormSheet({ form, onSubmit, submitLabel, description, children, ...sheetProps }) {
  const submitForm = useFormSubmit(form, onSubmit);
  return (
    <Sheet
      hasUnsavedChanges={form.formState.isDirty}
      footer={<FormFooter control={form.control} title={submitLabel} onSubmit={submitForm} />}
      {...sheetProps}
    >
      {Boolean(description) && (
        <Text variant="small" color="textSecondary">
          {description}
        </Text>
      )}
      {children}
    </Sheet>
  );
}
