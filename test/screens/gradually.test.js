import { renderHook } from '@testing-library/react-native';
import range from 'lodash/range';
import uniq from 'lodash/uniq';
import { useGradually } from '../../app/src/components/kit/useGradually';

function drawRows(count) {
  const lengths = [];
  const { rerender } = renderHook((rows) => lengths.push(useGradually(rows).length), {
    initialProps: range(count),
  });
  return { rerender, drawn: () => uniq(lengths) };
}

test('a long list is drawn in batches, and then takes new rows at once', () => {
  const { rerender, drawn } = drawRows(38);
  expect(drawn()).toEqual([25, 30, 35, 38]);
  rerender(range(200));
  expect(drawn()).toEqual([25, 30, 35, 38, 200]);
});

test('a short list is drawn whole, and so is a row added past the first batch', () => {
  const { rerender, drawn } = drawRows(25);
  rerender(range(26));
  expect(drawn()).toEqual([25, 26]);
});
