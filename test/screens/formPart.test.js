import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderAsync, screen, userEvent } from '@testing-library/react-native';
import { Profiler } from 'react';
import { z } from 'zod/v3';
import { Form, FormPart, SubmitButton, TextField, useForm } from '../../app/src/components/form';
import { ThemeProvider } from '../../app/src/context/ThemeContext';
import { i18n } from '../../app/src/i18n';

const schema = z.object({ name: z.string(), note: z.string() });
const sliceOf = ({ values, errors, touched }) => [values.name, errors.name, touched.name];

function TwoFields({ children }) {
  const form = useForm({ schema, initialValues: { note: '' }, onSubmit: () => {} });
  return (
    <Form form={form}>
      <FormPart {...{ form, sliceOf }}>{children}</FormPart>
      <TextField name="note" label="Note" />
      <SubmitButton form={form} />
    </Form>
  );
}

async function openForm() {
  const onRender = jest.fn();
  await renderAsync(
    <QueryClientProvider client={new QueryClient()}>
      <ThemeProvider>
        <TwoFields>
          <Profiler id="name" onRender={onRender}>
            <TextField name="name" label="Name" />
          </Profiler>
        </TwoFields>
      </ThemeProvider>
    </QueryClientProvider>,
  );
  const user = userEvent.setup();
  await user.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByText('This is not valid.');
  return { user, onRender };
}

afterEach(() => act(() => i18n.changeLanguage('en')));

test('a part of a form is not drawn for a key in another', async () => {
  const { user, onRender } = await openForm();
  onRender.mockClear();
  await user.type(screen.getByLabelText('Note'), 'Red');
  expect(onRender).not.toHaveBeenCalled();
});

test('its faults follow a change of language', async () => {
  await openForm();
  await act(() => i18n.changeLanguage('fr'));
  expect(screen.queryByText('This is not valid.')).toBeNull();
  expect(screen.getByText(i18n.t('errors.invalid'))).toBeOnTheScreen();
});
