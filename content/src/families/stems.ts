import { normalizeText } from '@lutrin/lexicon';

const MINIMUM_STEM_LENGTH = 3;
const ENDING_PATTERN = /(?:eaux?|eux|er|ir|re|oir|[aeiouy]+[sx]?|[sx])$/;
const LATIN_ENDING_PATTERN =
  /(?:a?tio(?:nem)?|itas|itatem|(?:a|i)?t(?:or|us|um)|osus|a[lr]is|ari(?:us|a|um)|i[cvd]us|[ai]bilis|mentum|[aei]r[ei]|[ae]ns|i?us|i?um|i?a|is|em|es|o|e)$/;
/** After a short stem, anything else is a coincidence: "beau" and "beaujolais". */
const SUFFIX_PATTERN =
  /^.?(?:|e|ee|[ai]ble|ade|age|ail(?:le|ler)?|aire|aison|al|[ae]nce|[ae]nte?|arde?|asse|at|ate?ur|atif|ation|aud|eau|elle|el|ement|i?er|erie|esse|et|ette|eur|euse|eux|ien|iere|if|ifier|ine?|ic[ea]?|ir|iser|isme|iste|ite|oire?|on|onner|ot|oter|te|u|ure|are|[ei]re|us|um|a|is|alis|aris|osus|atio|itas)$/;
const LONG_STEM_LENGTH = 5;
const PREFIX_PATTERN =
  /^(?:|a[bcdfglnprst]?|anti|auto|bi|co[lmnr]?|contre|de|des|di[fs]?|e[fmnx]?|entre|extra|hyper|i[lmnr]|inter|mal|me|mes|non|ob|par|per|pour|pre|pro|r|re|res|ra|sou|sous|sub|su[fpr]|super|trans|ultra)$/;

/** Returns the letters of `word` without accents or hyphens, and with one spelling for "qu" and "y". */
export function simplifySpelling(word: string): string {
  return normalizeText(word).replaceAll('-', '').replaceAll('qu', 'c').replaceAll('y', 'i');
}

function removeEnding(spelling: string, pattern: RegExp): string {
  const stem = spelling.replace(pattern, '').replace(/(.)\1$/, '$1');
  return stem.length >= MINIMUM_STEM_LENGTH ? stem : spelling;
}

export function getStem(word: string): string {
  return removeEnding(simplifySpelling(word), ENDING_PATTERN);
}

/** Returns "lumin" for "lūminaria", "luminosus" and "lūmen". */
export function getLatinStem(etymon: string): string {
  return removeEnding(simplifySpelling(etymon).replace(/men$/, 'min'), LATIN_ENDING_PATTERN);
}

/** True when `spelling` is `stem` with plausible affixes. */
export function isBuiltOnStem(spelling: string, stem: string): boolean {
  const index = spelling.indexOf(stem);
  return (
    index >= 0 &&
    (index === 0 || stem.length > MINIMUM_STEM_LENGTH) &&
    PREFIX_PATTERN.test(spelling.slice(0, index)) &&
    (stem.length >= LONG_STEM_LENGTH || SUFFIX_PATTERN.test(spelling.slice(index + stem.length)))
  );
}
