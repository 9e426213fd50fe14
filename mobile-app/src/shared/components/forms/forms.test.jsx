import { DomainError } from '@seedleaf/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { z } from 'zod';
import { fillField, pressButton, renderScreen } from '../../../../testing';
import {
  FormChoiceChips,
  FormDateField,
  FormFooter,
  FormPasswordField,
  FormTextField,
  useFormSubmit,
  useSchemaForm,
} from '..';

const schema = z.object({
  note: z.string().trim().max(5, 'Too long.'),
  secret: z.string(),
  date: z.string().nullable(),
  tags: z.array(z.string()),
});
const TAG_OPTIONS = [
  { value: 'fish', label: 'Fish' },
  { value: 'nuts', label: 'Nuts' },
];

function renderForm(onSubmit) {
  return renderScreen(function FormScreen() {
    const form = useSchemaForm(schema, { note: '', secret: '', date: null, tags: ['fish'] });
    const submit = useFormSubmit(form, onSubmit);
    const { control } = form;
    return (
      <>
        <FormTextField
          control={control}
          name="note"
          label="Note"
          counterLimit={5}
          onSubmitEditing={submit}
        />
        <FormPasswordField control={control} name="secret" label="Secret" />
        <FormDateField control={control} name="date" label="Date" isClearable hasShortcuts />
        <FormChoiceChips
          control={control}
          name="tags"
          label="Tags"
          options={TAG_OPTIONS}
          isMultiple
        />
        <FormFooter control={control} title="Save" onSubmit={submit} />
      </>
    );
  });
}

it('submits the parsed values once for a repeated submit event', async () => {
  const onSubmit = jest.fn(() => new Promise(() => {}));
  await renderForm(onSubmit);
  await fillField('Note', ' hi ');
  await pressButton('Today');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Nuts', checked: false }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Fish', checked: true }));
  fireEvent(screen.getByLabelText('Note'), 'submitEditing');
  fireEvent(screen.getByLabelText('Note'), 'submitEditing');
  await pressButton('Save');
  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
  expect(onSubmit.mock.calls).toEqual([
    [{ note: 'hi', secret: '', date: '2027-01-15', tags: ['nuts'] }],
  ]);
});

it('validates after the first blur and never truncates the text', async () => {
  await renderForm();
  await fillField('Note', 'lengthy');
  expect(screen.getByText('7 / 5')).toBeOnTheScreen();
  expect(screen.queryByText('Too long.')).toBeNull();
  fireEvent(screen.getByLabelText('Note'), 'blur');
  expect(await screen.findByText('Too long.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('lengthy');
});

it('shows server errors of known and unknown fields, and allows a retry', async () => {
  const fieldErrors = { note: 'Note is taken.', timeZone: 'Zone is unknown.' };
  const onSubmit = jest
    .fn()
    .mockRejectedValueOnce(new DomainError('invalid_input', 'Invalid.', { fieldErrors }));
  await renderForm(onSubmit);
  await pressButton('Save');
  expect(await screen.findByText('Zone is unknown.')).toBeOnTheScreen();
  expect(screen.getByHintText('Note is taken.')).toBe(screen.getByLabelText('Note'));

  await pressButton('Save');
  expect(onSubmit).toHaveBeenCalledTimes(2);
  expect(screen.queryByText('Zone is unknown.')).toBeNull();
});

it('replaces the message of an unexpected exception', async () => {
  await renderForm(() => Promise.reject(new TypeError('x is not a function')));
  await pressButton('Save');
  expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
});

it('reveals a password and clears a date', async () => {
  await renderForm();
  expect(screen.getByLabelText('Secret')).toHaveProp('secureTextEntry', true);
  await pressButton('Show password');
  expect(screen.getByLabelText('Secret')).toHaveProp('secureTextEntry', false);

  await fillField('Date', '2026-12-14');
  expect(screen.getByText('14 December 2026')).toBeOnTheScreen();
  await pressButton('Clear date');
  expect(screen.getByText('Choose a date')).toBeOnTheScreen();
});
