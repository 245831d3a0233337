import { PRONOMINAL_VERB_CATEGORY } from '../lexicon/categories';
import { isObsolete } from '../lexicon/labels';
import type { DraftEntry } from '../lexicon/mergeReadings';
import { getEntryId } from '../lexicon/stableIds';
import type { LexiconSense } from '../lexicon/types';
import { createVerbProfiles } from '../verbs';
import type { QualifiedVerbProfile, VerbEvidence } from '../verbs';
import type { Morphology } from './Morphology';

/** The definitions that belong to a verb's second conjugation, by its qualifier. */
const SECOND_CONJUGATION_PATTERNS: Record<string, RegExp> = {
  'relever de': /du ressort|compétence|relever d|concerner|se rapporter/i,
  'jaillir, s’accoupler': /jaillir|accoupl|couvrir|femelle|impétuosité/i,
};

/** In "v1eitnqmea", each letter after the group is a flag at a fixed index. */
const VERB_CODE_INDEXES = {
  intransitive: 3,
  transitive: 4,
  indirect: 5,
  pronominal: 6,
  impersonal: 7,
};

function collectEvidence(entry: DraftEntry, morphology: Morphology): VerbEvidence {
  const records = morphology.findRecords(entry);
  function hasFlag(flag: keyof typeof VERB_CODE_INDEXES): boolean {
    return records.some(({ verbCode }) => (verbCode?.[VERB_CODE_INDEXES[flag]] ?? '_') !== '_');
  }
  const senses = [
    ...(entry.edited?.senses ?? []),
    ...entry.sections.flatMap(({ senses: sectionSenses, category }) =>
      sectionSenses.map(({ labels }) => ({
        labels: category === PRONOMINAL_VERB_CATEGORY ? [...labels, 'pronominal'] : labels,
      })),
    ),
  ];
  const currentSenses = senses.some((sense) => !isObsolete(sense))
    ? senses.filter((sense) => !isObsolete(sense))
    : senses;
  function countSenses(label: string): number {
    return currentSenses.filter(({ labels }) => labels.includes(label)).length;
  }

  if (records.length === 0) {
    const isIntransitive = countSenses('intransitif') > 0;
    const hasNonPronominalSense = countSenses('pronominal') < currentSenses.length;
    return {
      // Most verbs are transitive, and an extra option misleads less than a missing one.
      isTransitive: countSenses('transitif') > 0 || (!isIntransitive && hasNonPronominalSense),
      isIntransitive,
      hasPronominalSense: countSenses('pronominal') > 0,
      hasNonPronominalSense,
      isImpersonalOnly: countSenses('impersonnel') === currentSenses.length,
      hasAspiratedH: false,
    };
  }
  const isIntransitive = hasFlag('intransitive') || hasFlag('indirect');
  const isPersonal = isIntransitive || hasFlag('transitive');
  return {
    isTransitive: hasFlag('transitive'),
    isIntransitive,
    hasPronominalSense: hasFlag('pronominal') || countSenses('pronominal') > 0,
    hasNonPronominalSense: isPersonal || !hasFlag('pronominal'),
    isImpersonalOnly: hasFlag('impersonal') && !isPersonal && !hasFlag('pronominal'),
    hasAspiratedH: records.some((record) => record.hasAspiratedH),
  };
}

function splitHomonyms(entry: DraftEntry, profiles: QualifiedVerbProfile[]): DraftEntry[] {
  function findProfileIndex({ definition }: LexiconSense): number {
    return Math.max(
      0,
      profiles.findIndex(({ qualifier = '' }) =>
        SECOND_CONJUGATION_PATTERNS[qualifier]?.test(definition),
      ),
    );
  }
  return profiles.flatMap(({ profile, qualifier = null }, index) => {
    const sections = entry.sections
      .map((section) => ({
        ...section,
        senses: section.senses.filter((sense) => findProfileIndex(sense) === index),
      }))
      .filter(({ senses }) => senses.length > 0);
    const editedSenses =
      entry.edited?.senses.filter((sense) => findProfileIndex(sense) === index) ?? [];
    const edited =
      entry.edited && editedSenses.length > 0 ? { ...entry.edited, senses: editedSenses } : null;
    if (!edited && sections.length === 0) return [];
    const id = getEntryId({ ...entry, qualifier });
    return [
      {
        ...entry,
        id,
        qualifier,
        sections,
        edited,
        verbProfile: profile,
        spellings: new Set(entry.spellings),
      },
    ];
  });
}

/** Gives a verb its profile. A verb with two conjugations becomes two entries. */
export function assignVerbProfiles(entry: DraftEntry, morphology: Morphology): DraftEntry[] {
  if (entry.partOfSpeech !== 'verb' || entry.kind !== 'word') return [entry];
  const profiles = createVerbProfiles(entry.lemma, collectEvidence(entry, morphology));
  if (profiles.length > 1) return splitHomonyms(entry, profiles);
  const verbProfile = profiles[0]?.profile ?? null;
  const category = verbProfile?.pronominal === 'always' ? PRONOMINAL_VERB_CATEGORY : entry.category;
  return [{ ...entry, verbProfile, category }];
}
