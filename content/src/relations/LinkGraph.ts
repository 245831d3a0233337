import type { SourceName } from '../sources/types';
import type { Term } from './TermIndex';

/** Bit flags: what attests a link. */
export const EVIDENCE = {
  edited: 1,
  wiktionary: 2,
  definition: 4,
  lexicalNetwork: 8,
  jeuxDeMots: 16,
  thesaurus: 32,
} as const;

/** What a dictionary states of the two words, as opposed to a list that mixes in loose associations. */
export const DICTIONARY_EVIDENCE = EVIDENCE.edited | EVIDENCE.wiktionary | EVIDENCE.definition;

export interface Link {
  /** 0 for an inferred link. */
  evidence: number;
  /** The first source that gave the link. */
  source: SourceName;
  /** Higher for closer words. */
  score: number;
}

const NO_LINKS: ReadonlyMap<Term, Link> = new Map();

/** An undirected graph: both directions share one `Link`. */
export class LinkGraph {
  private readonly linksByTerm = new Map<Term, Map<Term, Link>>();

  getLinks(term: Term): ReadonlyMap<Term, Link> {
    return this.linksByTerm.get(term) ?? NO_LINKS;
  }

  hasLink(first: Term, second: Term): boolean {
    return this.getLinks(first).has(second);
  }

  addEvidence(first: Term, second: Term, evidence: number, source: SourceName): void {
    const link = this.getLinks(first).get(second);
    if (link) link.evidence |= evidence;
    else this.setLink(first, second, { evidence, source, score: 0 });
  }

  /** Ignores a link from an entry to itself. */
  setLink(first: Term, second: Term, link: Link): void {
    if (first.entry.lemma === second.entry.lemma) return;
    this.setDirectedLink(first, second, link);
    this.setDirectedLink(second, first, link);
  }

  /** Yields each link once. */
  *listLinks(): Generator<[Term, Term, Link]> {
    for (const [first, links] of this.linksByTerm) {
      for (const [second, link] of links) {
        if (first.entry.key < second.entry.key) yield [first, second, link];
      }
    }
  }

  countCommonNeighbors(first: Term, second: Term): number {
    const firstLinks = this.getLinks(first);
    const secondLinks = this.getLinks(second);
    if (firstLinks.size > secondLinks.size) return this.countCommonNeighbors(second, first);
    let count = 0;
    for (const neighbor of firstLinks.keys()) if (secondLinks.has(neighbor)) count++;
    return count;
  }

  private setDirectedLink(origin: Term, target: Term, link: Link): void {
    const links = this.linksByTerm.get(origin);
    if (links) links.set(target, link);
    else this.linksByTerm.set(origin, new Map([[target, link]]));
  }
}
