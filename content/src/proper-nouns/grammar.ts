/** In a name with its article, the article is in lower case: "le Japon", but "Le Havre". */
const ARTICLE_PATTERN = /^(?:les? |la |l['’])/;
const ELISION_PATTERN = /^(?:[AEIOUÂÉÈÊÎÔaeiouéî]|Haïti)/;

export function removeArticle(nameWithArticle: string): string {
  return nameWithArticle.replace(ARTICLE_PATTERN, '');
}

/** Returns "du Japon", "des Pays-Bas", "de la France", "de Cuba" or "d’Oman". */
export function formatGenitive(nameWithArticle: string): string {
  const contracted = nameWithArticle.replace(/^[Ll]e /, 'du ').replace(/^[Ll]es /, 'des ');
  if (contracted !== nameWithArticle) return contracted;
  return ELISION_PATTERN.test(nameWithArticle) ? `d’${nameWithArticle}` : `de ${nameWithArticle}`;
}

/** Returns the complement of "ville", which drops an uncontracted article: "de France", "d’Iran". */
export function formatOrigin(nameWithArticle: string): string {
  return formatGenitive(nameWithArticle.replace(/^(?:la |l['’])(?!Île |Barbade|Réunion)/, ''));
}
