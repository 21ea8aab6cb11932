import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createPlatformServices } from '@/lib/platform/platform-services';

import { App } from './app';

const services = createPlatformServices();

registerRootComponent(() => createElement(App, { services }));
