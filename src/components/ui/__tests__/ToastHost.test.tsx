import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { showToast, ToastHost } from '@/components/ui';
import { advanceTime, flushEffects, pressButton } from '@tests/support/app-driver';

const action = { label: 'Undo', onPress: jest.fn() };

async function renderToast(content = {}) {
  render(<ToastHost />);
  act(() => showToast({ title: 'Plan updated', ...content }));
  await flushEffects();
}

test('announces its title and message', async () => {
  await renderToast({ message: 'Everyone plays 25:00.' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Plan updated. Everyone plays 25:00.',
  );
});

test('hides after 4 s', async () => {
  await renderToast();

  await advanceTime(4);

  expect(screen.queryByRole('alert')).toBeNull();
});

test('still offers its action after 7 s', async () => {
  await renderToast({ action });
  await advanceTime(7);

  await pressButton('Undo');

  expect(action.onPress).toHaveBeenCalledTimes(1);
});

test('keeps the press on its action when the finger moves', async () => {
  await renderToast({ action });

  const { onResponderTerminationRequest } = screen.getByRole('button', { name: 'Undo' }).props;

  expect(onResponderTerminationRequest()).toBe(false);
});
