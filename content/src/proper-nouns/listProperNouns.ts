import type { ProperNoun } from '../lexicon/types';
import type { ProperNounInputs } from '../pipeline/types';
import { listCountries } from './countries';
import { listEditedNames } from './editedNames';

export function listProperNouns({ sources, textDirectory }: ProperNounInputs): ProperNoun[] {
  return [...listEditedNames(textDirectory), ...listCountries(sources)];
}
