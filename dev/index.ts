import '../global.css';

import { isRunningInExpoGo, registerRootComponent } from 'expo';
import { createElement } from 'react';
import { LogBox, Platform } from 'react-native';

import { App } from '@/App';
import { createDeviceServices } from '@/device';
import type { Services } from '@/services';

import { createBillingFake } from './billing-fake';
import { installBillingModeSwitch } from './billing-mode-switch';
import { createPreviewServices } from './preview-services';

// Expo Go lacks the notification sound and logs an error per alert, whose banner covers the footer.
if (isRunningInExpoGo()) LogBox.ignoreLogs([/Custom sound .* not found/]);

const deviceServices = createDeviceServices();
const billing = createBillingFake();
void installBillingModeSwitch(billing);

const services: Services = {
  ...(Platform.OS === 'web' ? createPreviewServices(deviceServices) : deviceServices),
  billing,
};

registerRootComponent(() => createElement(App, { services }));
