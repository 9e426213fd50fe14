import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useController, useFormState } from 'react-hook-form';
import { Button } from '../controls/Button';
import { ChoiceChips } from '../controls/ChoiceChips';
import { ChoiceRows } from '../controls/ChoiceRows';
import { Notice } from '../feedback/Notice';
import { DateField } from './DateField';
import { CodeField, TextField } from './TextField';

/** Binds `Input` to react-hook-form; `changePropName` is the prop that receives a new value. */
function createFormField(Input, changePropName = 'onChange') {
  return function FormField({ control, name, ...inputProps }) {
    const { field, fieldState } = useController({ control, name });
    const boundProps = {
      ref: field.ref,
      value: field.value,
      onBlur: field.onBlur,
      error: fieldState.error?.message,
      [changePropName]: field.onChange,
    };
    return <Input {...boundProps} {...inputProps} />;
  };
}

export const FormTextField = createFormField(TextField, 'onChangeText');
export const FormCodeField = createFormField(CodeField, 'onChangeText');
export const FormDateField = createFormField(DateField);
export const FormChoiceChips = createFormField(ChoiceChips);
export const FormChoiceRows = createFormField(ChoiceRows);

export function FormPasswordField({ isNew, ...fieldProps }) {
  return (
    <FormTextField
      isPassword
      icon={LockKeyhole}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      {...fieldProps}
    />
  );
}

/** Shows the submission error that belongs to no field. */
export function FormError({ control }) {
  const message = useFormState({ control }).errors.root?.server?.message;
  return message ? <Notice tone="error" message={message} isAlert /> : null;
}

/** The submit button, with the submission error directly above it. */
export function FormFooter({ control, title, onSubmit }) {
  const { isSubmitting } = useFormState({ control });
  return (
    <>
      <FormError control={control} />
      <Button title={title} isBusy={isSubmitting} onPress={onSubmit} />
    </>
  );
}
