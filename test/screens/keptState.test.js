import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { useKeptState } from '../../app/src/components/form/useKeptState';
import { ScreenFrame } from '../../app/src/navigation/ScreenFrame';
import { hydrateStores } from '../../app/src/stores/persistedStore';
import { expireSession, signIn, signOut } from '../../app/src/stores/session';

function Notepad() {
  const [{ note }, change] = useKeptState('notepad', { note: 'Empty' });
  return <Text onPress={() => change({ note: 'Blue gate' })}>{note}</Text>;
}

const signInAs = (id) => act(() => signIn({ token: `token-${id}`, user: { id } }));

test('work on a public screen follows a guest who signs in, and reaches nobody else', async () => {
  await hydrateStores();
  render(
    <ScreenFrame route={{ name: 'Home' }}>
      <Notepad />
    </ScreenFrame>,
  );
  fireEvent.press(screen.getByText('Empty'));
  await signInAs('1');
  expect(screen.getByText('Blue gate')).toBeOnTheScreen();

  await act(() => expireSession('token-1'));
  expect(screen.getByText('Empty')).toBeOnTheScreen();
  await signInAs('2');
  expect(screen.getByText('Empty')).toBeOnTheScreen();

  await act(signOut);
  await signInAs('1');
  expect(screen.getByText('Blue gate')).toBeOnTheScreen();
});
