import { screen } from '@testing-library/react-native';
import { renderApp } from './support/renderApp';

it('confirms before replacing translations, shows progress, and cancels', async () => {
  const { user } = await renderApp('/business/1/translate', { signedIn: true });
  await user.press(await screen.findByRole('radio', { name: /Everything/ }));
  await screen.findByText('Dove soap');
  await user.press(screen.getByRole('button', { name: 'Translate' }));
  await user.press(await screen.findByRole('button', { name: 'Replace' }));
  expect(await screen.findByText('0/1 batch')).toBeOnTheScreen();

  await user.press(screen.getByRole('button', { name: 'Cancel translation' }));
  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

it('shows what a brand does to the samples, and says which direction has no model', async () => {
  const { user } = await renderApp('/business/1/translate', { signedIn: true });
  expect(await screen.findByText('Savon colombe')).toBeOnTheScreen();
  await user.press(screen.getByRole('button', { name: /Brands to keep/ }));
  await user.paste(screen.getByLabelText('Brands, one on each line'), 'Shell, Dove\n');
  await user.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByText('Dove savon')).toBeOnTheScreen();

  await user.press(screen.getByRole('radio', { name: 'French to English' }));
  expect(screen.getByText(/not set up on the server/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Translate' })).toBeDisabled();
});
