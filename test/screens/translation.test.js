import { screen } from '@testing-library/react-native';
import { renderApp } from './support/renderApp';

it('confirms before replacing translations, shows progress, and cancels', async () => {
  const { user } = await renderApp('/business/1/translate', { signedIn: true });
  await user.press(await screen.findByRole('radio', { name: /Everything/ }));
  await user.press(screen.getByRole('button', { name: 'Translate' }));
  await user.press(await screen.findByRole('button', { name: 'Replace' }));
  expect(await screen.findByText('0/1 batch')).toBeOnTheScreen();

  await user.press(screen.getByRole('button', { name: 'Cancel translation' }));
  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});
