import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHookAsync } from '@testing-library/react-native';
import { z } from 'zod/v3';
import { useForm } from '../../app/src/components/form/useForm';
import '../../app/src/i18n';

const client = new QueryClient();
const wrapper = (props) => <QueryClientProvider client={client} {...props} />;
const schema = z.object({ name: z.string(), note: z.string() });

/** A group's versions are hashes, so each here is smaller than the one before. */
async function openForm() {
  const onSubmit = () => ({ version: 1 });
  const { result, rerenderAsync } = await renderHookAsync(
    ({ version, name }) =>
      useForm({ schema, version, initialValues: { name, note: '' }, onSubmit }),
    { wrapper, initialProps: { version: 9, name: 'Gloves' } },
  );
  return { form: () => result.current, refresh: rerenderAsync };
}

describe('a form whose versions do not count up', () => {
  it('takes a refresh while it is untouched', async () => {
    const { form, refresh } = await openForm();
    await refresh({ version: 5, name: 'Mittens' });
    expect(form().values.name).toBe('Mittens');
  });

  it('does not go back, after a save, to a refresh that came before it', async () => {
    const { form, refresh } = await openForm();
    await act(() => form().setFieldValue('name', 'Work gloves'));
    await refresh({ version: 5, name: 'Mittens' });
    await act(() => form().submitForm());
    expect(form()).toMatchObject({ dirty: false, values: { name: 'Work gloves' } });
  });

  it('restores a draft on top of what was saved since', async () => {
    const { form, refresh } = await openForm();
    const base = form().values;
    await refresh({ version: 5, name: 'Mittens' });
    await act(async () =>
      form().merging.restore({ version: 9, base, values: { ...base, note: 'Red' } }),
    );
    expect(form().values).toEqual({ name: 'Mittens', note: 'Red' });
  });
});
