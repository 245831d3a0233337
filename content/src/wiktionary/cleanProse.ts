import upperFirst from 'lodash/upperFirst';
import { applyFrenchTypography } from '@lutrin/lexicon';
import type { TextRange } from '@lutrin/lexicon';
import type { LexiconExample } from '../lexicon/types';
import { RESIDUE_PATTERN } from '../residue';

type Replacement = [pattern: RegExp, replacement: string];

const MARKUP_TRIGGER_PATTERN = /[\^#→\\[]|Wiki|http|préciser|nécessaire/;
const MARKUP_REPLACEMENTS: Replacement[] = [
  [/\^\((?:ère|re)\)/g, 'ʳᵉ'],
  [/\^\(er\)/g, 'ᵉʳ'],
  [/\^\((?:e|è|ème)\)/g, 'ᵉ'],
  [/\s*\^\((\[sic[^\]]*\])\)/g, ' $1'],
  [/\s*\^\((?:\[[^\]]*\]|\([^)]*\)|[^()]*(?:réf|source)[^()]*)\)/g, ''],
  [/\s*\[\d{1,2}\]/g, ''],
  [/\s*#[0-9A-Fa-f]{6}\b/g, ''],
  [/[\p{L}-]+#fr, /gu, ''],
  [/(\p{L})#[\p{L}\d_-]+/gu, '$1'],
  [
    /\s*(?:— )?\([^()]*(?:https?:|Wikipédia|Wikispecies|à préciser|[Rr]éférence nécessaire)[^()]*\)/g,
    '',
  ],
  [/\s*→ (?:voir (?:illustration|:?Catégorie|Annexe)|consulter).*$/g, ''],
  [/\\([^\\ ][^\\]{0,40})\\/g, '[$1]'],
  [/(^|[.!?] ?)→ voir/g, '$1 Voir'],
  [/([(,;:—] ?)→ voir/g, '$1voir'],
  [/\s*→ voir/g, ' ; voir'],
];
const SPACING_REPLACEMENTS: Replacement[] = [
  [/[\u00ad\u200b-\u200f\u2060\ufeff]|\(\s*\)/g, ''],
  [/[ \t]{2,}/g, ' '],
  [/ (?=[,)]|\.(?![.\w]))/g, ''],
  [/\( /g, '('],
  [/([a-zé)»]\.)(?=[A-ZÉ][a-zé’'])/g, '$1 '],
  [/"([^"\n]+)"/g, '« $1 »'],
  [/…\.(?!\.)/g, '…'],
  [/\. - /g, '. — '],
  [/\];/g, '] ;'],
];
/** What remains of a list of labels, once the source has extracted the labels. */
const LEADING_RESIDUE_PATTERN = /^(?:[\s:,;.…*—–)]|(?:ou|et) (?=\p{Lu}))+/u;
/** Notes that Wiktionnaire repeats on every language, demonym or species. */
const BOILERPLATE_NOTE_PATTERN =
  /Wiktionnaire|Un gentilé désigne|^Un nom vernaculaire|Peu de noms masculins|^En biologie, le genre|caractère générique au mot/;
const SENTENCE_END_PATTERN = /[.!?…][\s»)]*$/;
const COMPLETE_SENTENCES_PATTERN = /^.*(?:\p{L}{4}|[»)])[.!?](?= \p{Lu})/su;

function applyReplacements(text: string, replacements: Replacement[]): string {
  return replacements.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

function cleanMarkup(text: string): string {
  const plainText = MARKUP_TRIGGER_PATTERN.test(text)
    ? applyReplacements(text, MARKUP_REPLACEMENTS)
    : text;
  return applyFrenchTypography(applyReplacements(plainText, SPACING_REPLACEMENTS)).trim();
}

/** Returns a capitalized, punctuated paragraph, or null when nothing presentable remains. */
export function cleanParagraph(rawText: string): string | null {
  const text = cleanMarkup(rawText.replace(/\n[\s:#*]*/g, ' ')).replace(
    LEADING_RESIDUE_PATTERN,
    '',
  );
  if (!/\p{L}{2}/u.test(text) || RESIDUE_PATTERN.test(text)) return null;
  const isPunctuated = SENTENCE_END_PATTERN.test(text) || text.endsWith(':');
  return upperFirst(isPunctuated ? text : `${text.replace(/[\s,;]+$/, '')}.`);
}

/** Returns the complete sentences of a text that its source truncated, or an empty string. */
export function dropTruncatedSentence(text: string): string {
  return COMPLETE_SENTENCES_PATTERN.exec(text)?.[0] ?? '';
}

export function cleanDefinition(rawText: string): string | null {
  return cleanParagraph(rawText.replace(/\n#.*/s, ''));
}

export function cleanNote(rawText: string): string | null {
  const text = cleanParagraph(
    SENTENCE_END_PATTERN.test(rawText) || rawText.length < 550
      ? rawText
      : dropTruncatedSentence(rawText),
  );
  // A colon announces a list that the source lacks; an asterisk is a list marker.
  if (text === null || /:$|\*|^Voir /.test(text) || BOILERPLATE_NOTE_PATTERN.test(text))
    return null;
  return text.replace(/^\(\d\) /, '');
}

/** Cleaning moves offsets, so the highlight is found again by its rank among equal substrings. */
function relocateHighlight(
  rawText: string,
  [start, end]: TextRange,
  text: string,
): TextRange | null {
  const word = rawText.slice(start, end).replaceAll("'", '’');
  // The source sometimes marks only the pronoun of a pronominal verb.
  if (!word || /^[mts]’$/i.test(word)) return null;
  const precedingCount = rawText.slice(0, start).replaceAll("'", '’').split(word).length - 1;
  const parts = text.split(word);
  if (parts.length < precedingCount + 2) return null;
  const offset = parts.slice(0, precedingCount + 1).join(word).length;
  // It also marks "avocat" in "avocats".
  const ending = word.endsWith('’') ? '' : /^\p{L}*/u.exec(text.slice(offset + word.length))?.[0];
  return [offset, offset + word.length + (ending?.length ?? 0)];
}

export function cleanExample(
  rawText: string,
  highlight?: TextRange | null,
  reference?: string,
): LexiconExample[] {
  const text = cleanMarkup(rawText);
  if (!/\p{L}/u.test(text) || RESIDUE_PATTERN.test(text)) return [];
  return [
    {
      text,
      highlight: highlight ? relocateHighlight(rawText, highlight, text) : null,
      reference: reference && !RESIDUE_PATTERN.test(reference) ? reference : null,
    },
  ];
}
