import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import contentAssetId from './assets/content/content.db';
import contentManifest from './assets/content/content.json';
import { App } from './src/root';
import { createNativeServices } from './src/services/native';

const services = createNativeServices({ assetId: contentAssetId, manifest: contentManifest });
registerRootComponent(() => createElement(App, { services }));
