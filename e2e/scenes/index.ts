import { DICTIONARY_SCENES } from './dictionaries';
import { DISCOVERY_SCENES } from './discoveries';
import { GUIDE_SCENES } from './guides';
import type { Scenes } from './types';
import { USER_DATA_SCENES } from './userData';

export const SCENES: Scenes = {
  ...DICTIONARY_SCENES,
  ...GUIDE_SCENES,
  ...DISCOVERY_SCENES,
  ...USER_DATA_SCENES,
};
