import upperFirst from 'lodash/upperFirst';

/** The source cuts descriptions at this length. */
const LENGTH_LIMIT = 90;
const FOREIGN_PATTERN = /(?:^| )(?:of|and|the|from|who|was|born|in|und|y)(?: |$)/;
/** Machine-made descriptions such as "juge, Raj britannique" and "chimiste de Royaume de Danemark". */
const UNGRAMMATICAL_PATTERN =
  /(?:,| de| d['’]) ?(?:Royaume|Empire|République|Reich|Raj|Union|États-Unis|Duché|Tsarat)|, \p{Lu}[\p{L}-]+$/u;
const DATED_PATTERN = /\d{3}|\d+ ?(?:av|apr?)\b|siècle/;

function dropTruncatedClause(text: string): string {
  const withoutParenthesis = text.replace(/\s*\([^)]*$/, '');
  if (withoutParenthesis !== text || text.endsWith(')')) return withoutParenthesis;
  return /^(.*\))[^)]*$|^(.*)[,;]/.exec(text)?.slice(1).join('') ?? '';
}

/** Returns the description as a sentence without its period, or null when it is unusable. */
export function cleanDescription(rawText: string, isFeminine: boolean): string | null {
  const text = (rawText.length >= LENGTH_LIMIT ? dropTruncatedClause(rawText) : rawText)
    .replace(/(?<=\d) ?[-–—] ?(?=[\d.…)])/g, '-')
    .replace(/\((\d{4})-[.… ]*\)/, isFeminine ? '(née en $1)' : '(né en $1)')
    .replace(/ *,(?!\d) */g, ', ')
    .replace(/~ ?(?=\d)/g, 'vers ')
    .replace(/J\.–C/g, 'J.-C')
    .replace(/^(\S+ et) une? /, '$1 ')
    .replace(/, (?=\d+ à \d)/, ', de ')
    .replace(/\bpoliticien\b/i, 'homme politique')
    .replace(/\bpoliticienne\b/i, 'femme politique')
    .replace(/\b([IVX]+|\d+)(?:e|i?ème|è)(?!\p{L})/gu, '$1ᵉ')
    .replace(/\b([I1])er\b/g, '$1ᵉʳ')
    .replace(/\s+/g, ' ')
    .replace(/[\s.,;]+$/, '')
    .trim();
  const isUsable =
    text.includes(' ') &&
    text.split('(').length === text.split(')').length &&
    !FOREIGN_PATTERN.test(text) &&
    !UNGRAMMATICAL_PATTERN.test(text);
  return isUsable ? upperFirst(text) : null;
}

/** Appends `lifespan` to a description that has no date, and the final period. */
export function formatDefinition(description: string, lifespan?: string): string {
  const needsLifespan = lifespan && !DATED_PATTERN.test(description);
  return `${description}${needsLifespan ? ` (${lifespan})` : ''}.`;
}
