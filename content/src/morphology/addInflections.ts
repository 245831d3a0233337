import { listInflectedForms } from '@lutrin/lexicon';
import type { DraftEntry } from '../lexicon/mergeReadings';
import type { Morphology } from './Morphology';
import { listRegularForms } from './regularForms';

/** Completes `entry.spellings` with the inflections of its lemma and of its variants. */
export function addInflections(entry: DraftEntry, morphology: Morphology): void {
  const { lemma, partOfSpeech, gender, spellings, verbProfile } = entry;
  const ownForms = verbProfile ? listInflectedForms(verbProfile) : morphology.findForms(entry);
  const isUninflected = ownForms.length === 0 && spellings.size === 1;
  const isInvariable = entry.sections[0]?.category.endsWith('invariable');
  const forms = [
    ...(isUninflected && !isInvariable ? listRegularForms(lemma, partOfSpeech) : ownForms),
    ...[...entry.variants].flatMap((variant) => [
      variant,
      ...morphology.findForms({ lemma: variant, partOfSpeech, gender }),
    ]),
  ];
  for (const form of forms) spellings.add(form);
}
