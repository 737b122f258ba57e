import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { resetAllStores } from 'zustand';

import { App } from '@/App';
import { MS_PER_SEC } from '@/lib';

import { emitAppState } from './app-state';
import { createFakeServices } from './fake-services';
import { encodeStoredData } from './stored-data';

/** Lets pending promises and zero-delay timers finish. */
export async function flushEffects() {
  await advanceTime(0);
}

/** Launches the whole app on storedData ({ key: data }) and returns its services. */
export async function launchApp({ storedData = {}, services = createFakeServices() } = {}) {
  await AsyncStorage.multiSet(encodeStoredData(storedData));
  render(<App services={services} />);
  await flushEffects();
  await flushEffects();
  return services;
}

/** Kills the process with no background event, and launches the app again after afterSec. */
export async function relaunchApp({ afterSec = 0, services } = {}) {
  const launchMs = Date.now() + afterSec * MS_PER_SEC;
  screen.unmount();
  resetAllStores();
  jest.clearAllTimers();
  jest.setSystemTime(launchMs);
  return launchApp({ services });
}

/** Advances the system time and runs the timers that fall due. */
export async function advanceTime(durationSec) {
  await act(() => jest.advanceTimersByTimeAsync(durationSec * MS_PER_SEC));
}

export async function setAppState(state) {
  act(() => emitAppState(state));
  await flushEffects();
}

/** Leaves the app for durationSec, during which no timer runs, and returns to it. */
export async function suspendApp(durationSec) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + durationSec * MS_PER_SEC);
  await setAppState('active');
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushEffects();
}

export async function pressButton(name) {
  await pressControl('button', name);
}

export async function pressAndroidBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushEffects();
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushEffects();
}

export async function setSwitch(name, value) {
  fireEvent.press(screen.getByRole('switch', { name, checked: !value }));
  await flushEffects();
}
