// First, so that fonts and stored records load while the other modules are evaluated.
import '@/app/launch';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import type { Services } from '@/api/services';
import { App } from '@/app/App';

// The publisher's `billing` and `gameNetwork` adapters go here. See docs/adapters.md.
const services: Services = { promoUrl: process.env.EXPO_PUBLIC_PROMO_URL };

registerRootComponent(() => createElement(App, { services }));
