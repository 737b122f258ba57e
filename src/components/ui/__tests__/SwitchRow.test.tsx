import { render, screen } from '@testing-library/react-native';

import { SwitchRow } from '@/components/ui';
import { pressControl } from '@tests/support/app-driver';

const onChange = jest.fn();

test('is one switch that contains the title', () => {
  render(<SwitchRow title="Sound" value onChange={onChange} />);

  expect(screen.getByRole('switch', { checked: true })).toHaveTextContent('Sound');
});

test('reports the opposite value on a press', async () => {
  render(<SwitchRow title="Sound" value onChange={onChange} />);

  await pressControl('switch', 'Sound');

  expect(onChange.mock.calls).toEqual([[false]]);
});

test('ignores a press while disabled', async () => {
  render(<SwitchRow title="Sound" value disabled onChange={onChange} />);

  await pressControl('switch', 'Sound');

  expect(onChange).not.toHaveBeenCalled();
});
