import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import { appendToGroup } from '../collections';
import { formatCategory, PRONOMINAL_VERB_CATEGORY } from './categories';
import { formatIdentity, getEntryId } from './stableIds';
import type {
  EditedEntry,
  HeadwordLinks,
  HeadwordLinkType,
  MergedEntry,
  Reading,
  Section,
  WordLink,
} from './types';

export interface DraftEntry extends MergedEntry {
  /** Other spellings of the lemma, which have inflections of their own. */
  variants: Set<string>;
  /** Set when every reading gives the lemma as a 1990 spelling. */
  traditionalSpelling: string | null;
}

function createDraft({ lemma, partOfSpeech, gender, kind }: EditedEntry | Reading): DraftEntry {
  const identity = { lemma, partOfSpeech, gender, qualifier: null };
  return {
    id: getEntryId(identity),
    lemma,
    partOfSpeech,
    gender,
    qualifier: null,
    kind,
    category: formatCategory({ lemma, partOfSpeech, gender, kind }),
    ipa: null,
    edited: null,
    sections: [],
    links: null,
    spellings: new Set([lemma]),
    variants: new Set(),
    traditionalSpelling: null,
    frequencyBand: null,
    verbProfile: null,
    geoPlace: null,
    encyclopediaTitle: null,
  };
}

/** Adds to `target` the synonyms and antonyms that it lacks, tied to its own senses. */
export function mergeSectionLinks(target: Section, other: Section): void {
  function relink(link: WordLink): WordLink {
    const senses = link.senses.flatMap(({ definition }) =>
      target.senses.filter((sense) => sense.definition === definition),
    );
    return { ...link, senses };
  }
  for (const type of ['synonyms', 'antonyms'] as const) {
    const knownWords = new Set(target[type].map(({ word }) => word));
    target[type].push(...other[type].filter(({ word }) => !knownWords.has(word)).map(relink));
  }
}

export function mergeHeadwordLinks(
  first: HeadwordLinks | null,
  second: HeadwordLinks | null,
): HeadwordLinks | null {
  if (!first || !second || first === second) return first ?? second;
  return mapValues(first, (links, type) => {
    const knownWords = new Set(links.map(({ word }) => word));
    return [
      ...links,
      ...second[type as HeadwordLinkType].filter(({ word }) => !knownWords.has(word)),
    ];
  });
}

function addReading(entry: DraftEntry, reading: Reading): void {
  const { section } = reading;
  const isFirstReading = entry.sections.length === 0;
  const sameHomonym = entry.sections.find(
    (other) =>
      other.source === section.source &&
      other.category === section.category &&
      isEqual(other.etymologies, section.etymologies),
  );
  if (sameHomonym) {
    for (const list of ['senses', 'synonyms', 'antonyms', 'paronyms', 'notes'] as const) {
      (sameHomonym[list] as unknown[]).push(...section[list]);
    }
    sameHomonym.attestation ??= section.attestation;
  } else {
    entry.sections.push(section);
  }
  // The pronunciation of "se souvenir" includes its pronoun.
  entry.ipa ??=
    section.category === PRONOMINAL_VERB_CATEGORY
      ? (reading.ipa?.replace(/^s(?:ə |‿)/, '') ?? null)
      : reading.ipa;
  entry.frequencyBand ??= reading.frequencyBand;
  entry.links = mergeHeadwordLinks(entry.links, reading.links);
  entry.traditionalSpelling =
    isFirstReading || entry.traditionalSpelling ? reading.traditionalSpelling : null;
  reading.inflections.forEach((form) => entry.spellings.add(form));
  reading.variants.forEach((form) => entry.variants.add(form));
}

/** Returns the section of an earlier source that `reading` repeats, since all extract one dictionary. */
function findRepeatedSection(homographs: DraftEntry[], reading: Reading): Section | undefined {
  const { source, senses, category } = reading.section;
  const sections = homographs
    .filter((entry) => entry.partOfSpeech === reading.partOfSpeech || entry.kind === 'expression')
    .flatMap((entry) => entry.sections.map((section) => ({ entry, section })))
    .filter(({ section }) => section.source !== source);
  const match =
    sections.find(({ section }) =>
      section.senses.some(({ definition }) => definition === senses[0]?.definition),
    ) ?? sections.find(({ section }) => section.category.startsWith(category));
  return match?.section;
}

/** "avocat" is written once for both genders and once as a masculine, which share an identity. */
function combineEditedEntries(first: EditedEntry, second: EditedEntry): EditedEntry {
  return {
    ...first,
    senses: [...first.senses, ...second.senses],
    analogies: [...first.analogies, ...second.analogies],
  };
}

/** Returns one entry for each lemma, part of speech and gender. */
export function mergeReadings(
  editedEntries: EditedEntry[],
  readings: Reading[],
  reportDefect: (message: string) => void,
): DraftEntry[] {
  const entriesByIdentity = new Map<string, DraftEntry>();
  const entriesByLemma = new Map<string, DraftEntry[]>();
  function obtainEntry(headword: EditedEntry | Reading): DraftEntry {
    const identity = formatIdentity({
      lemma: headword.lemma,
      partOfSpeech: headword.partOfSpeech,
      gender: headword.gender,
      qualifier: null,
    });
    let entry = entriesByIdentity.get(identity);
    if (!entry) {
      entry = createDraft(headword);
      entriesByIdentity.set(identity, entry);
      appendToGroup(entriesByLemma, entry.lemma, entry);
    }
    return entry;
  }

  for (const edited of editedEntries) {
    const entry = obtainEntry(edited);
    if (entry.edited?.category === edited.category) {
      reportDefect(
        `${edited.fileName}: "${edited.lemma}" is already defined in ${entry.edited.fileName}`,
      );
      continue;
    }
    entry.edited = entry.edited ? combineEditedEntries(entry.edited, edited) : edited;
    entry.category = entry.edited.category;
    edited.forms.forEach((form) => entry.spellings.add(form));
  }

  for (const reading of readings) {
    const homographs = entriesByLemma.get(reading.lemma) ?? [];
    const repeatedSection = findRepeatedSection(homographs, reading);
    if (repeatedSection) {
      mergeSectionLinks(repeatedSection, reading.section);
      continue;
    }
    const isGenderUnknown = reading.partOfSpeech === 'noun' && reading.gender === null;
    const knownNoun = isGenderUnknown
      ? homographs.find((entry) => entry.partOfSpeech === 'noun')
      : undefined;
    addReading(knownNoun ?? obtainEntry(reading), reading);
  }
  return [...entriesByIdentity.values()];
}
