import type { PartOfSpeech } from '@lutrin/lexicon';
import { cleanParagraph } from './cleanProse';

const MARKED_PARTS_OF_SPEECH: Record<string, PartOfSpeech> = {
  nom: 'noun',
  substantif: 'noun',
  'nom propre': 'properNoun',
  adjectif: 'adjective',
  verbe: 'verb',
  adverbe: 'adverb',
  interjection: 'interjection',
  préposition: 'preposition',
  conjonction: 'conjunction',
  pronom: 'pronoun',
};

/** "(Nom commun 2)" restricts a paragraph to the second noun of the page. */
const MARKER_PATTERN = new RegExp(
  String.raw`^\((nom propre|${Object.keys(MARKED_PARTS_OF_SPEECH).join('|')})(?: commun| masculin| féminin)?(?: (\d))?\)[\s:]*`,
  'i',
);
const NUMBERING_PATTERN = /^(?:\((?:[Ss]ens )?\d\)[\s:]*)+/;
const UNUSABLE_PATTERN =
  /^(?:→|Voir |Et |Étymologie manquante|Composé de se et d[e’] ?\S+$)|:$|^\S+$/;

interface Paragraph {
  text: string;
  markers: { partOfSpeech: PartOfSpeech | undefined; ordinal: number | null }[];
}

/** Wiktionnaire's templates omit elisions, and their extraction loses spaces and apostrophes. */
function repairTemplateText(text: string): string {
  return text
    .replace(/(Locution|Mot)(?=composé|dérivé)/, '$1 ')
    .replace(
      /((?:[Cc]omposée?|[Dd]érivée?|[Dd]éverbal|[Dd]énominal) )d(?=[aeiouhyàâéèêîôœ])(?!(?:es?|u|ans|epuis|irecte?(?:ment)?|iminutif|ialectale?)(?!\p{L}))/gu,
      '$1d’',
    )
    .replace(
      /((?:[Cc]omposée?|[Dd]érivée?|[Dd]éverbal|[Dd]énominal|[Aa]bréviation|[Aa]pocope|et|,) d|^D)e (?=[aeiouâéèêîôœ]\p{L})(?!onz|ou[ai])/gu,
      '$1’',
    );
}

/** The source gives each item of a list as a paragraph, which is no sentence by itself. */
function joinListItems(rawParagraphs: string[]): string[] {
  const paragraphs: string[] = [];
  for (const text of rawParagraphs) {
    const isListItem = /[:;]$/.test(paragraphs.at(-1) ?? '') && /^\p{Ll}/u.test(text);
    paragraphs.push(isListItem ? `${paragraphs.pop()} ${text}` : text);
  }
  return paragraphs;
}

function parseParagraph(rawText: string): Paragraph {
  const match = MARKER_PATTERN.exec(rawText);
  if (!match) return { text: rawText.replace(NUMBERING_PATTERN, ''), markers: [] };
  const { text, markers } = parseParagraph(rawText.slice(match[0].length));
  const partOfSpeech = MARKED_PARTS_OF_SPEECH[String(match[1]).toLowerCase()];
  return {
    text,
    markers: [{ partOfSpeech, ordinal: match[2] ? Number(match[2]) : null }, ...markers],
  };
}

/**
 * Returns the paragraphs that concern the `ordinal`-th reading (from 1) of `partOfSpeech`.
 * `isAssigned` means that the source tied `rawParagraphs` to this very reading.
 */
export function selectEtymologies(
  rawParagraphs: string[],
  partOfSpeech: PartOfSpeech,
  ordinal: number,
  isAssigned: boolean,
): string[] {
  const paragraphs = joinListItems(rawParagraphs).map(parseParagraph);
  const marked = paragraphs.filter(({ markers }) =>
    markers.some(
      (marker) => marker.partOfSpeech === partOfSpeech && (marker.ordinal ?? ordinal) === ordinal,
    ),
  );
  const selected = paragraphs.filter(
    (paragraph) => paragraph.markers.length === 0 || marked.includes(paragraph),
  );
  return (selected.length === 0 && isAssigned ? paragraphs : selected).flatMap(({ text }) => {
    const cleaned = cleanParagraph(repairTemplateText(text));
    return cleaned === null || UNUSABLE_PATTERN.test(cleaned) ? [] : [cleaned];
  });
}
