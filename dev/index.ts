import '../global.css';

import { App } from '@/App';
import { createDeviceServices } from '@/device';
import type { Services } from '@/services';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { createBillingFake } from './billing-fake';
import { installBillingModeSwitch } from './billing-mode-switch';
import { createPreviewServices } from './preview-services';

const deviceServices = createDeviceServices();
const billing = createBillingFake();
void installBillingModeSwitch(billing);

const services: Services = {
  ...(Platform.OS === 'web' ? createPreviewServices(deviceServices) : deviceServices),
  billing,
};

registerRootComponent(() => createElement(App, { services }));
