import { act, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';
import { z } from 'zod/v3';
import { readReply } from '../../app/src/api/readReply';
import { requireUpdate } from '../../app/src/stores/appUpdate';
import { renderApp } from './support/renderApp';

describe('a reply from a later server', () => {
  const state = z.enum(['open', 'closed']);
  const event = z.discriminatedUnion('type', [
    z.object({ type: z.literal('note'), text: z.string() }),
    z.object({ type: z.literal('move'), state }),
  ]);
  const schema = z.object({ state, states: z.array(state), events: z.array(event), last: event });
  const note = { type: 'note', text: 'Hello' };
  const known = { state: 'open', states: [], events: [], last: note };
  const read = (changes) => readReply(schema, { ...known, ...changes });
  const problem = (code) => expect.objectContaining({ code });

  it('is read, with new values marked and new kinds left out', () => {
    expect(
      read({
        state: 'paused',
        states: ['paused', 'open', 'paused'],
        events: [{ type: 'photo' }, { type: 'call' }, note, { type: 'move', state: 'paused' }],
      }),
    ).toEqual({
      state: 'unknown',
      states: ['open'],
      events: [note, { type: 'move', state: 'unknown' }],
      last: note,
    });
  });

  it('asks for an update where a new kind cannot be left out', () => {
    expect(() => read({ last: { type: 'photo' } })).toThrow(problem('needs_newer_app'));
  });

  it('is refused if it is broken', () => {
    const faults = [
      { state: 7 },
      { state: undefined },
      { last: undefined },
      { events: [{ type: 'note' }] },
    ];
    for (const fault of faults) expect(() => read(fault)).toThrow(problem('unreadable_reply'));
    expect(() => readReply(event, '<html>Top up your credit')).toThrow(problem('unreadable_reply'));
  });
});

test('an app that is too old leads to its page in the store', async () => {
  const pages = { ios: 'https://apple.test/lukluk', android: 'https://play.test/lukluk' };
  Constants.expoConfig.ios = { appStoreUrl: pages.ios };
  Constants.expoConfig.android = { playStoreUrl: pages.android };
  const { user } = await renderApp();
  await screen.findByText('Banyan Hardware');
  await act(async () => requireUpdate());

  Linking.openURL.mockRejectedValueOnce(new Error('This phone has no store.'));
  await user.press(screen.getByRole('button', { name: 'Update Lukluk' }));
  expect(await screen.findByText(/The app store did not open/)).toBeVisible();
  expect(Linking.openURL).toHaveBeenCalledWith(pages[Platform.OS]);
});
