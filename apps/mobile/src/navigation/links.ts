export type LinkTarget =
  | { kind: 'word'; word: string; entryId?: number }
  | { kind: 'article'; slug: string }
  | { kind: 'unknown' };

const LINK_PATTERN = /^lutrin:\/\/\/?([^/?#]*)\/?([^?#]*?)\/?(?:[?#].*)?$/i;

/** `entryId` selects the homograph. `lemma` serves a content version that lacks that id. */
export function createWordLink(lemma: string, entryId: number): string {
  return `lutrin://mot/${encodeURIComponent(lemma)}?id=${entryId}`;
}

/** Returns null for a URL that only opens the app, or that belongs to another scheme. */
export function parseLink(url: string): LinkTarget | null {
  const [, host, path] = LINK_PATTERN.exec(url) ?? [];
  if (!host) return null;
  const name = decodePath(path ?? '');
  if (name && host.toLowerCase() === 'mot')
    return { kind: 'word', word: name, entryId: parseEntryId(url) };
  if (name && host.toLowerCase() === 'guide') return { kind: 'article', slug: name.toLowerCase() };
  return { kind: 'unknown' };
}

function parseEntryId(url: string): number | undefined {
  const digits = /[?&]id=(\d+)(?:[&#]|$)/.exec(url)?.[1];
  return digits ? Number(digits) : undefined;
}

function decodePath(path: string): string | null {
  try {
    return decodeURIComponent(path);
  } catch {
    return null;
  }
}
