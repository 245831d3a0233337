import { App } from '@lutrin/mobile/src/root';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { enableScreens } from 'react-native-screens';
import { createPreviewServices } from './createPreviewServices';
import { ignoreClicksAfterDrags } from './dragClicks';

// As on a phone, where it is the default, a tab that is not selected is detached.
enableScreens();
ignoreClicksAfterDrags();

const services = createPreviewServices();
registerRootComponent(() => createElement(App, { services }));
