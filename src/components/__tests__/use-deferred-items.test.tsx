import { renderHook } from '@testing-library/react-native';

import { useDeferredItems } from '../use-deferred-items';

function getItemsPerRender(items, initialCount) {
  const itemsPerRender = [];
  renderHook(() => itemsPerRender.push(useDeferredItems(items, initialCount)));
  return itemsPerRender;
}

test('adds the items beyond initialCount in a second render', () => {
  expect(getItemsPerRender(['a', 'b'], 1)).toEqual([['a'], ['a', 'b']]);
});

test('returns every item in the first render if initialCount covers them', () => {
  expect(getItemsPerRender(['a', 'b'], 2)[0]).toEqual(['a', 'b']);
});
