import type { LexiconEntry } from '../../lexicon/types';

/** In display order. Edited themes come before these, and subject fields before `similar`. */
export const THEMES = {
  kinds: 'Sortes',
  parts: 'Parties',
  contents: 'Ce qu’on y trouve',
  actions: 'Actions',
  qualities: 'Qualités',
  people: 'Personnes',
  subjects: 'Qui fait l’action',
  objects: 'Objets de l’action',
  instruments: 'Instruments',
  places: 'Lieux',

  genera: 'Termes génériques',
  domain: 'Domaine',
  vocabulary: 'Vocabulaire',
  similar: 'Mots voisins',
  associations: 'Idées associées',
} as const;

const PERSON_DEFINITION_PATTERN =
  /^(?:Personne|Celui|Celle|Ouvri[eè]re?|Spécialiste|Artisane?)[ ,]/;

/** Returns the theme of a link that has no type, from the category of its target. */
export function selectThemeByCategory(origin: LexiconEntry, target: LexiconEntry): string {
  if (target.partOfSpeech === 'verb') return THEMES.actions;
  if (target.partOfSpeech === 'adjective' && origin.partOfSpeech === 'noun')
    return THEMES.qualities;
  return PERSON_DEFINITION_PATTERN.test(target.shortDefinition)
    ? THEMES.people
    : THEMES.associations;
}
