import { DICTIONARY_SCENES } from './dictionaries';
import { GUIDE_SCENES } from './guides';
import type { Scenes } from './types';

export const SCENES: Scenes = {
  ...DICTIONARY_SCENES,
  ...GUIDE_SCENES,
};
