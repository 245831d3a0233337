/** The heading of each relation under its head, then under its dependent, in display order. */
export const RELATION_HEADINGS = {
  'noun-adjective': ['Avec un adjectif', 'Avec un nom'],
  'verb-object': ['Avec un complément direct', 'Complément direct d’un verbe'],
  'noun-complement': ['Avec un complément', 'Complément d’un nom'],
  'verb-adverb': ['Avec un adverbe', 'Avec un verbe'],
  'adjective-adverb': ['Avec un adverbe', 'Avec un adjectif'],
  'verb-subject': ['Avec un sujet', 'Sujet d’un verbe'],
  'verb-complement': ['Avec un autre complément', 'Autre complément d’un verbe'],
  'verb-attribute': ['Avec un attribut', 'En attribut'],
  'adjective-complement': ['Avec un complément', 'Complément d’un adjectif'],
  coordination: ['En coordination', 'En coordination'],
} as const;

export type Relation = keyof typeof RELATION_HEADINGS;
