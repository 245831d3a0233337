import { createTenseLines, type ConjugationContext } from './lines';
import { MOODS, type MoodDefinition } from './moods';
import { resolveConjugationOptions } from './options';
import { createParadigm, type Paradigm } from './paradigm';
import type {
  Auxiliary,
  ConjugationMood,
  ConjugationOptions,
  ConjugationTable,
  ConjugationVariant,
  VerbProfile,
} from './types';

function createAuxiliaryParadigm(auxiliary: Auxiliary): Paradigm {
  return createParadigm({
    infinitive: auxiliary,
    modelId: auxiliary,
    auxiliaries: ['avoir'],
    pronominal: 'never',
    isTransitive: false,
  });
}

function capitalizeName(name: string): string {
  return name.charAt(0).toUpperCase() + name.slice(1);
}

function createMood(context: ConjugationContext, mood: MoodDefinition): ConjugationMood {
  const tenses = mood.tenses.map((tense) => ({
    key: `${mood.name}/${tense.name}`,
    title: capitalizeName(tense.name),
    isCompound: tense.isCompound ?? false,
    lines: createTenseLines(context, mood.clauseType, tense),
  }));
  return {
    key: mood.name,
    title: capitalizeName(mood.name),
    tenses: tenses.filter(({ lines }) => lines.some((line) => line !== null)),
  };
}

/** The full table. An option that the verb does not allow is overridden: see `table.options`. */
export function conjugateVerb(
  profile: VerbProfile,
  requestedOptions: Partial<ConjugationOptions> = {},
): ConjugationTable {
  const options = resolveConjugationOptions(profile, requestedOptions);
  const context = {
    profile,
    options,
    paradigm: createParadigm(profile),
    auxiliaryParadigm: createAuxiliaryParadigm(options.auxiliary),
  };
  const moods = MOODS.map((mood) => createMood(context, mood));
  return { options, moods: moods.filter(({ tenses }) => tenses.length > 0) };
}

export function formatConjugationVariant(variant: ConjugationVariant): string {
  return variant.before + variant.stem + variant.ending + variant.after;
}

/** Plain text by tense key, with variants separated by " / " and null for a missing form. */
export function formatConjugation(table: ConjugationTable): Record<string, (string | null)[]> {
  return Object.fromEntries(
    table.moods
      .flatMap(({ tenses }) => tenses)
      .map(({ key, lines }) => [
        key,
        lines.map((line) => line && line.map(formatConjugationVariant).join(' / ')),
      ]),
  );
}
