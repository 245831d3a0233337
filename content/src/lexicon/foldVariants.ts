import { distance } from 'fastest-levenshtein';
import { compactText, normalizeText } from '@lutrin/lexicon';
import { appendToGroup } from '../collections';
import type { Morphology } from '../morphology/Morphology';
import { stripReflexivePronoun } from './categories';
import { mergeHeadwordLinks, mergeSectionLinks } from './mergeReadings';
import type { DraftEntry } from './mergeReadings';
import type { LexiconSense } from './types';

const CROSS_REFERENCE_PATTERN =
  /^(?:Variante(?: (?:ortho|typo)?graphique|, dans l’orthographe [^,]+,)?|(?:Autre|Ancienne) (?:orthographe|graphie)|Orthographe (?:alternative|rectifiée)|(?:Masculin p|Féminin p|P)luriel|Féminin(?: singulier)?|Forme pronominale) (?:de |d’|du verbe )([^.:(;]+?)\s*(?:\.$|[:(;])|^Voir ([^.,]+)\.$/;

/** The 1990 spelling keeps the circumflex where it tells two words apart. */
const DISTINCTIVE_CIRCUMFLEX_PATTERN = /^(?:sûr|mûr|dû|jeûn)/;

/** In Grammalecte's frequency classes, which are powers of ten. */
const USUAL_SPELLING_CLASS_MARGIN = 2;
const MAXIMUM_SPELLING_DISTANCE = 2;

/** Returns the word that a sense such as "Variante orthographique de goitre." refers to. */
export function findReferencedWord({ definition }: LexiconSense): string | undefined {
  const match = CROSS_REFERENCE_PATTERN.exec(definition);
  return match?.[1] ?? match?.[2];
}

function hasOwnDefinition(entry: DraftEntry): boolean {
  return entry.sections.some((section) =>
    section.senses.some((sense) => !findReferencedWord(sense)),
  );
}

/** Grammalecte's classes ignore capitals and phrases, and overrate the 1990 spellings of compounds. */
function isUsualSpelling(entry: DraftEntry, other: DraftEntry, morphology: Morphology): boolean {
  return (
    !/[ \p{Lu}]/u.test(entry.lemma + other.lemma) &&
    distance(compactText(entry.lemma), compactText(other.lemma)) <= MAXIMUM_SPELLING_DISTANCE &&
    !morphology.findRecords(entry).some((record) => record.isReformedSpelling) &&
    (morphology.findFrequencyClass(entry) ?? 0) >=
      (morphology.findFrequencyClass(other) ?? 0) + USUAL_SPELLING_CLASS_MARGIN
  );
}

function absorbEntry(target: DraftEntry, variant: DraftEntry): void {
  const [targetSection] = target.sections;
  if (targetSection && hasOwnDefinition(target))
    variant.sections.forEach((section) => mergeSectionLinks(targetSection, section));
  else target.sections = variant.sections;
  target.ipa ??= variant.ipa;
  target.links = mergeHeadwordLinks(target.links, variant.links);
  for (const form of variant.spellings) target.spellings.add(form);
  for (const form of [variant.lemma, ...variant.variants]) target.variants.add(form);
}

/** Merging "se démerder" into "démerder" repeats senses, and leaves references to the entry itself. */
function removeRedundantSenses(entry: DraftEntry): void {
  if (!hasOwnDefinition(entry)) return;
  const definitions = new Set<string>();
  for (const section of entry.sections) {
    section.senses = section.senses.filter((sense) => {
      if (definitions.has(sense.definition)) return false;
      definitions.add(sense.definition);
      const word = findReferencedWord(sense);
      return word === undefined || (stripReflexivePronoun(word) ?? word) !== entry.lemma;
    });
  }
  entry.sections = entry.sections.filter((section) => section.senses.length > 0);
}

/**
 * Turns into forms of another entry the records that are only an inflection, a variant or a 1990
 * spelling. The edited spelling, or else the traditional one, or else the usual one is the lemma.
 */
export function foldVariants(entries: DraftEntry[], morphology: Morphology): DraftEntry[] {
  const entriesByLemma = new Map<string, DraftEntry[]>();
  for (const entry of entries) appendToGroup(entriesByLemma, entry.lemma, entry);
  const absorbedEntries = new Set<DraftEntry>();

  function findCounterpart(
    entry: DraftEntry,
    lemma: string | null | undefined,
  ): DraftEntry | undefined {
    const candidates = (entriesByLemma.get(lemma ?? '') ?? []).filter(
      (other) =>
        other !== entry && !absorbedEntries.has(other) && other.partOfSpeech === entry.partOfSpeech,
    );
    return candidates.find((other) => other.gender === entry.gender) ?? candidates[0];
  }

  function foldPair(variant: DraftEntry, target: DraftEntry | undefined): void {
    if (!target || absorbedEntries.has(variant) || (variant.edited && target.edited)) return;
    const [kept, absorbed] = variant.edited ? [variant, target] : [target, variant];
    absorbEntry(kept, absorbed);
    absorbedEntries.add(absorbed);
  }

  function foldRarerSpelling(variant: DraftEntry, target: DraftEntry): void {
    if (isUsualSpelling(variant, target, morphology)) foldPair(target, variant);
    else if (!variant.edited) foldPair(variant, target);
  }

  for (const entry of entries) {
    foldPair(entry, findCounterpart(entry, entry.traditionalSpelling));
    if (absorbedEntries.has(entry) || DISTINCTIVE_CIRCUMFLEX_PATTERN.test(entry.lemma)) continue;
    const plainLemma = entry.lemma.replaceAll('î', 'i').replaceAll('û', 'u');
    const plain = plainLemma === entry.lemma ? undefined : findCounterpart(entry, plainLemma);
    if (!plain) continue;
    // Only the widest extract has "boîter", which is a misspelling and not the traditional form.
    const isMisspelling = entry.frequencyBand === null && plain.frequencyBand !== null;
    if (isMisspelling) foldPair(entry, plain);
    else foldPair(plain, entry);
  }

  for (const entry of entries) {
    const firstSense = entry.sections[0]?.senses[0];
    if (!firstSense || absorbedEntries.has(entry) || hasOwnDefinition(entry)) continue;
    const target = findCounterpart(entry, findReferencedWord(firstSense));
    if (target && firstSense.definition.includes('traditionnelle')) foldPair(target, entry);
    // A Latin spelling such as "tænia" is a headword in its own right.
    else if (
      entry.lemma.includes('æ') &&
      normalizeText(target?.lemma ?? '') !== normalizeText(entry.lemma)
    )
      target?.variants.add(entry.lemma);
    else if (target && /^(?:Variante|Autre)/.test(firstSense.definition))
      foldRarerSpelling(entry, target);
    else if (!entry.edited) foldPair(entry, target);
  }

  const entriesByContent = new Map<string, DraftEntry>();
  for (const entry of entries) {
    const definition = entry.sections[0]?.senses[0]?.definition;
    if (!definition || absorbedEntries.has(entry)) continue;
    const content = `${compactText(entry.lemma)}|${entry.category}|${definition}`;
    const twin = entriesByContent.get(content);
    if (!twin || absorbedEntries.has(twin)) entriesByContent.set(content, entry);
    else if (entry.edited) foldPair(entry, twin);
    else foldRarerSpelling(entry, twin);
  }

  const keptEntries = entries.filter((entry) => !absorbedEntries.has(entry));
  keptEntries.forEach(removeRedundantSenses);
  return keptEntries;
}
