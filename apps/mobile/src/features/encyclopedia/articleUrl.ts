const WIKIPEDIA_PATTERN = /^https:\/\/(?:[a-z-]+\.)*wikipedia\.org(?:[/?#]|$)/i;
const EXTERNAL_PATTERN = /^https?:\/\//i;

/** Wikipédia's search opens the article of that title when it exists, and lists near ones otherwise. */
export function createArticleUrl(title: string): string {
  // Wikipédia's titles use the straight apostrophe.
  const search = encodeURIComponent(title.replace(/’/g, "'"));
  return `https://fr.wikipedia.org/w/index.php?title=Sp%C3%A9cial%3ARecherche&go=Go&search=${search}`;
}

export function classifyUrl(url: string): 'encyclopedia' | 'external' | 'blocked' {
  if (WIKIPEDIA_PATTERN.test(url)) return 'encyclopedia';
  return EXTERNAL_PATTERN.test(url) ? 'external' : 'blocked';
}
