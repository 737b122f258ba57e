import { renderHook } from '@testing-library/react-native';

import { useStoreRequest } from '../use-store-request';

function renderStoreRequest() {
  const { result } = renderHook(useStoreRequest);
  const statusTypes = [];

  function sendRequest({ type, delayMs }) {
    const request = () => new Promise((resolve) => setTimeout(resolve, delayMs, { type }));
    void result.current(request, (status) => statusTypes.push(status.type));
  }

  return { sendRequest, statusTypes };
}

test('reports no timeout after a timely result', async () => {
  const { sendRequest, statusTypes } = renderStoreRequest();

  sendRequest({ type: 'pending', delayMs: 9999 });
  await jest.advanceTimersByTimeAsync(20_000);

  expect(statusTypes).toEqual(['waiting', 'pending']);
});

test('does not report a late result once a retry has been sent', async () => {
  const { sendRequest, statusTypes } = renderStoreRequest();
  sendRequest({ type: 'cancelled', delayMs: 12_000 });
  await jest.advanceTimersByTimeAsync(10_000);

  sendRequest({ type: 'pending', delayMs: 5000 });
  await jest.advanceTimersByTimeAsync(5000);

  expect(statusTypes).toEqual(['waiting', 'timedOut', 'waiting', 'pending']);
});
