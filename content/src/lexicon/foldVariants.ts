import { compactText } from '@lutrin/lexicon';
import { appendToGroup } from '../collections';
import { stripReflexivePronoun } from './categories';
import { mergeHeadwordLinks, mergeSectionLinks } from './mergeReadings';
import type { DraftEntry } from './mergeReadings';
import type { LexiconSense } from './types';

const CROSS_REFERENCE_PATTERN =
  /^(?:Variante(?: (?:ortho|typo)?graphique|, dans l’orthographe [^,]+,)?|(?:Autre|Ancienne) (?:orthographe|graphie)|Orthographe (?:alternative|rectifiée)|(?:Masculin p|Féminin p|P)luriel|Féminin(?: singulier)?|Forme pronominale) (?:de |d’|du verbe )([^.:(;]+?)\s*(?:\.$|[:(;])|^Voir ([^.,]+)\.$/;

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

/** "se démerder" is only "Forme pronominale de démerder": the reference is to its own entry. */
function removeSelfReferences(entry: DraftEntry): void {
  if (!hasOwnDefinition(entry)) return;
  for (const section of entry.sections) {
    section.senses = section.senses.filter((sense) => {
      const word = findReferencedWord(sense);
      return word === undefined || (stripReflexivePronoun(word) ?? word) !== entry.lemma;
    });
  }
  entry.sections = entry.sections.filter((section) => section.senses.length > 0);
}

/**
 * Turns into forms of another entry the records that are only an inflection, a variant or a 1990
 * spelling. The edited spelling, or else the traditional one, remains the lemma.
 */
export function foldVariants(entries: DraftEntry[]): DraftEntry[] {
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

  for (const entry of entries) foldPair(entry, findCounterpart(entry, entry.traditionalSpelling));

  for (const entry of entries) {
    const firstSense = entry.sections[0]?.senses[0];
    if (!firstSense || absorbedEntries.has(entry) || hasOwnDefinition(entry)) continue;
    const target = findCounterpart(entry, findReferencedWord(firstSense));
    if (target && firstSense.definition.includes('traditionnelle')) foldPair(target, entry);
    else if (!entry.edited) foldPair(entry, target);
  }

  const entriesByContent = new Map<string, DraftEntry>();
  for (const entry of entries) {
    const definition = entry.sections[0]?.senses[0]?.definition;
    if (!definition || absorbedEntries.has(entry)) continue;
    const content = `${compactText(entry.lemma)}|${entry.category}|${definition}`;
    const twin = entriesByContent.get(content);
    if (!twin || absorbedEntries.has(twin)) entriesByContent.set(content, entry);
    else if (/[îû]/.test(entry.lemma)) foldPair(twin, entry);
    else foldPair(entry, twin);
  }

  const keptEntries = entries.filter((entry) => !absorbedEntries.has(entry));
  keptEntries.forEach(removeSelfReferences);
  return keptEntries;
}
