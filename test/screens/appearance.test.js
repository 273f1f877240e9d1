import { PRESETS, swatchOf } from '@lukluk/domain/branding/swatches';
import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { renderApp } from './support/renderApp';

const choice = (name) => screen.findByRole('radio', { name });

test('a preset is changed by a picked colour, previewed and saved', async () => {
  const { user, api } = await renderApp('/business/1/appearance', { signedIn: true });
  await user.press(await choice('Hibiscus'));
  await user.press(screen.getByRole('button', { name: 'Pick: Accent colour' }));
  await user.press(await choice('Green'));
  await user.press(await choice('Darkest'));
  await user.paste(screen.getByLabelText('Tagline'), 'Built to last');
  for (const previewed of [/Built to last/, 'Claw hammer']) {
    await screen.findByText(previewed, { includeHiddenElements: true });
  }

  await user.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByText('Saved');
  expect(api.data.shops[0]).toMatchObject({
    themeColor: PRESETS.hibiscus.themeColor,
    accentColor: swatchOf('green', 'darkest'),
  });
});

test('the shop’s link goes to the phone’s share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  const { user } = await renderApp('/business/1/share', { signedIn: true });
  await user.press(await screen.findByRole('button', { name: 'Share' }));

  const { url, message } = share.mock.lastCall[0];
  expect(url ?? message).toContain('https://lukluk.test/shops/banyan-hardware');
});
