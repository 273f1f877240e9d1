import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createMemoryApi } from '../memoryApi';
import { renderApp, setOnline } from './support/renderApp';

const button = (name) => screen.findByRole('button', { name });
const link = (name) => screen.findByRole('link', { name });
const flip = async (name, value) =>
  fireEventAsync(await screen.findByLabelText(name), 'valueChange', value);

const open = (path, api) => renderApp(path, { api, signedIn: true });

test('the switcher leads to a shop’s dashboard', async () => {
  const { user } = await open('/business');
  await user.press(await link(/Banyan Hardware/));
  await link('Total products: 2');
  await link('Add your logo');
});

test('a new shop opens on a dashboard of its own', async () => {
  const { user, api } = await open('/business/new');
  await user.paste(await screen.findByLabelText('Shop name'), 'Tanna Coffee');
  await user.press(await button('Lenakel'));
  await user.press(await button('Create shop'));

  await link('Tanna Coffee: switch shop');
  await link('Total products: 0');
  expect(api.data.shops.at(-1)).toMatchObject({ town: 'Lenakel', vatRegistered: false });
});

test('the menu holds only what the role may open', async () => {
  const api = createMemoryApi();
  api.data.role = 'staff';
  await open('/business/1/more', api);
  await link('Categories');
  expect(
    screen.queryByRole('link', { name: /settings|Delivery|Staff|Upload|Translate|Appearance/ }),
  ).toBeNull();
});

test('a lunch break is copied to every day, and a change of VAT is confirmed', async () => {
  const { user, api } = await open('/business/1/settings');
  await user.press(await button(/Monday/));
  await flip('Lunch break', true);
  await user.press(screen.getByRole('radio', { name: 'All days' }));
  await user.press(await button('Done'));

  await user.press(await screen.findByRole('radio', { name: /Include VAT/ }));
  await user.press(await button('Save'));
  await screen.findByText(/will pay 10\s000\sVT instead of 11\s500\sVT/);
  await user.press(await button('Change VAT and save'));

  await screen.findByText('Saved');
  expect(api.data.shops[0].pricesIncludeVat).toBe(true);
  expect(api.data.shops[0].hours).toHaveLength(14);
});

test('a delivery fee is typed as people write it, and saved only when online', async () => {
  const { user, api } = await open('/business/1/delivery');
  await user.paste(await screen.findByDisplayValue('500'), '1 250 VT');
  await setOnline(false);
  expect(await button('Save')).toBeDisabled();

  await setOnline(true);
  await user.press(await button('Save'));
  await screen.findByText('Saved');
  expect(api.data.shops[0].deliveryOptions[1].feeVt).toBe(1250);
});

test('someone is invited, then switched off', async () => {
  const { user, api } = await open('/business/1/staff');
  await user.press(await button('Invite'));
  await user.paste(await screen.findByLabelText('E-mail address'), 'Joe@Example.com');
  await user.press(screen.getByRole('radio', { name: /^Manager/ }));
  await user.press(await button('Send invitation'));

  await flip('Access for joe@example.com', false);
  await waitFor(() =>
    expect(api.data.members[1]).toMatchObject({ role: 'manager', enabled: false }),
  );
  await screen.findByText('Disabled');
});
