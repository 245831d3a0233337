export type LinkTarget =
  { kind: 'word'; word: string } | { kind: 'article'; slug: string } | { kind: 'unknown' };

const LINK_PATTERN = /^lutrin:\/\/\/?([^/?#]*)\/?([^?#]*?)\/?(?:[?#].*)?$/i;

export function createWordLink(lemma: string): string {
  return `lutrin://mot/${encodeURIComponent(lemma)}`;
}

/** Returns null for a URL that only opens the app, or that belongs to another scheme. */
export function parseLink(url: string): LinkTarget | null {
  const [, host, path] = LINK_PATTERN.exec(url) ?? [];
  if (!host) return null;
  const name = decodePath(path ?? '');
  if (name && host.toLowerCase() === 'mot') return { kind: 'word', word: name };
  if (name && host.toLowerCase() === 'guide') return { kind: 'article', slug: name.toLowerCase() };
  return { kind: 'unknown' };
}

function decodePath(path: string): string | null {
  try {
    return decodeURIComponent(path);
  } catch {
    return null;
  }
}
