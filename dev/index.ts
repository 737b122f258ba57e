import '../global.css';

import { App } from '@/App';
import { createDeviceServices } from '@/device';
import type { Services } from '@/services';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { createAlertFake } from './alert-fake';
import { createBillingFake } from './billing-fake';
import { installBillingModeSwitch } from './billing-mode-switch';

const deviceServices = createDeviceServices();
const billing = createBillingFake();
void installBillingModeSwitch(billing);

const services: Services = {
  ...deviceServices,
  billing,
  // A browser cannot schedule local notifications.
  alertScheduler: Platform.OS === 'web' ? createAlertFake() : deviceServices.alertScheduler,
};

registerRootComponent(() => createElement(App, { services }));
