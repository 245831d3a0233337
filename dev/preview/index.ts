import { App } from '@lutrin/mobile/src/root';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createPreviewServices } from './createPreviewServices';

const services = createPreviewServices();
registerRootComponent(() => createElement(App, { services }));
