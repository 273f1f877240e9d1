import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Stepper } from '../../app/src/components/kit/Stepper';
import { ThemeProvider } from '../../app/src/context/ThemeContext';
import '../../app/src/i18n';

// A phone's tap on Send leaves the focus in the field, and a slow one handles it right after the key.
test('a typed number is passed on with its key, and a faulty one is not', async () => {
  const onChange = jest.fn();
  await renderAsync(<Stepper label="Quantity" value={1} onChange={onChange} onError={() => {}} />, {
    wrapper: ThemeProvider,
  });
  for (const typed of ['12', '12.5']) {
    act(() => {
      fireEvent.changeText(screen.getByLabelText('Quantity'), typed);
      expect(onChange).toHaveBeenLastCalledWith(12);
    });
  }
  expect(onChange).toHaveBeenCalledTimes(1);
});
