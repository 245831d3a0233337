const WORD = String.raw`(?:« ?)?(?:se |s’)?([\p{L}-]{3,})`;
const CATEGORY = String.raw`(?:(?:l’adjectif|l’adverbe|verbe|nom|substantif|mot|radical d[eu]|participe (?:passé|présent) d[eu](?: verbe)?) )?`;
const ORIGIN = String.raw`(?:(?:mot ?)?dérivée?|composée?|formée? à partir|dénominal|déverbal(?: sans suffixe)?|diminutif|féminin|apocope|substantivation|adjectivation|participe (?:passé|présent)(?: adjectivé| substantivé)?)`;
const BASE_PATTERN = new RegExp(
  String.raw`^(?:\([^)]*\) )?(?:${ORIGIN} )?(?:de |du |d’)${CATEGORY}${WORD}(?=\s?[.,;(»]| avec| et (?:de |du suffixe )?-|$)`,
  'iu',
);
const LATIN_PATTERN =
  /latin(?: (?:classique|populaire|vulgaire|médiéval|tardif|impérial|ecclésiastique|chrétien|scolastique|scientifique))? \*?([\p{L}\p{M}]{4,})/u;
/** The derivation inside Latin: "dérivé de lūmen". */
const LATIN_BASE_PATTERN =
  /(?:dérivé|diminutif|fréquentatif|supin|participe \p{L}+) (?:de |du verbe )([\p{L}\p{M}]{4,})/u;

/** Returns the French word from which `etymology` says that the headword derives. */
export function findFrenchBase(etymology: string): string | undefined {
  return BASE_PATTERN.exec(etymology.replaceAll('\u00a0', ' '))?.[1];
}

/** Returns the Latin etymon, then the Latin word that it derives from. */
export function listLatinEtymons(etymology: string): string[] {
  const match = LATIN_PATTERN.exec(etymology);
  if (!match?.[1]) return [];
  const base = LATIN_BASE_PATTERN.exec(etymology.slice(match.index).split('. ')[0] ?? '')?.[1];
  return base ? [match[1], base] : [match[1]];
}
