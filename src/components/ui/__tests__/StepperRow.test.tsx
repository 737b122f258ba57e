import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, TextInput } from 'react-native';

import { StepperRow } from '@/components/ui';
import { enterText, flushEffects, pressButton } from '@tests/support/app-driver';

const onChange = jest.fn();
const onValidityChange = jest.fn();

async function renderStepper(value = 600) {
  render(
    <StepperRow
      title="Length"
      unit="duration"
      min={60}
      max={3600}
      step={60}
      value={value}
      onChange={onChange}
      onValidityChange={onValidityChange}
    />,
  );
  await flushEffects();
}

async function enterField(fieldName, text) {
  await renderStepper();
  await pressButton('Length, 10:00');
  await enterText(`Length, ${fieldName}`, text);
}

test('adds one step', async () => {
  await renderStepper();

  await pressButton('Increase Length');

  expect(onChange).toHaveBeenCalledWith(660);
});

test('clamps a step to min', async () => {
  await renderStepper(90);

  await pressButton('Decrease Length');

  expect(onChange).toHaveBeenCalledWith(60);
});

test('combines typed seconds with the minutes', async () => {
  await enterField('seconds', ' 45 ');

  expect(onChange).toHaveBeenCalledWith(645);
});

test.each([
  ['minutes', '61', 'Enter a time from 1:00 to 60:00.'],
  ['minutes', '7.5', 'Use whole numbers only.'],
  ['seconds', '60', 'Seconds go up to 59.'],
])('explains why %s of "%s" is invalid', async (fieldName, text, expectedMessage) => {
  await enterField(fieldName, text);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('keeps invalid text in the field', async () => {
  await enterField('minutes', '999');

  expect(screen.getByLabelText('Length, minutes')).toHaveDisplayValue('999');
});

test('does not report an invalid value', async () => {
  await enterField('minutes', '999');

  expect(onChange).not.toHaveBeenCalled();
});

test('becomes valid again when a step replaces invalid text', async () => {
  await enterField('minutes', '999');

  await pressButton('Increase Length');

  expect(onValidityChange.mock.calls).toEqual([[false], [true]]);
});

test('announces an invalid value to screen readers', async () => {
  await enterField('seconds', '60');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Seconds go up to 59.');
});

test('sends the focus command, which selects the old value on iOS', async () => {
  await renderStepper();

  await pressButton('Length, 10:00');

  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});

test('closes the fields on the return key', async () => {
  await enterField('minutes', '12');

  fireEvent(screen.getByLabelText('Length, minutes'), 'submitEditing');

  expect(screen.queryByLabelText('Length, minutes')).toBeNull();
});

test('keeps invalid text after the return key', async () => {
  await enterField('minutes', '999');

  fireEvent(screen.getByLabelText('Length, minutes'), 'submitEditing');

  expect(screen.getByLabelText('Length, minutes')).toHaveDisplayValue('999');
});
