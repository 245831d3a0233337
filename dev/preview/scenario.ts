/** What the stand-ins simulate. Tests set it before the page loads, or change it later. */
export interface Scenario {
  isOffline?: boolean;
  launch?: 'installing' | 'diskFull' | 'failed';
  /** How the web view and the map end their load. By default they succeed. */
  nativeViewLoad?: 'pending' | 'failed';
  isMapUnavailable?: boolean;
  syncServerUrl?: string;
}

declare global {
  var lutrinScenario: Scenario | undefined;
}

/** Dispatched on `window` after a change to the scenario. */
export const SCENARIO_EVENT = 'lutrin-scenario';

export function getScenario(): Scenario {
  return globalThis.lutrinScenario ?? {};
}
