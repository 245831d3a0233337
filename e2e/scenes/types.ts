import type { AppDriver } from '../support/AppDriver';

/** Brings the launched app to one state. The key of a scene is its screenshot's name. */
export type Scenes = Record<string, (app: AppDriver) => Promise<void>>;
