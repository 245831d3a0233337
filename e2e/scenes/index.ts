import { DICTIONARY_SCENES } from './dictionaries';
import type { Scenes } from './types';

export const SCENES: Scenes = {
  ...DICTIONARY_SCENES,
};
