import { appendToGroup } from '../collections';
import type { LexiconEntry } from '../lexicon/types';
import type { SourceName } from '../sources/types';

/** Beyond this, a family is a chain of accidents rather than a page that a reader can use. */
export const MAXIMUM_FAMILY_SIZE = 120;

export interface Derivation {
  base: LexiconEntry;
  derivative: LexiconEntry;
  source: SourceName;
}

export interface FamilyMember {
  entry: LexiconEntry;
  parent: LexiconEntry | null;
  depth: number;
  source: SourceName;
}

/** Gives each word at most one parent, so a compound cannot join two families. */
export class FamilyForest {
  private readonly derivations = new Map<LexiconEntry, Derivation>();
  private readonly sizesByRoot = new Map<LexiconEntry, number>();

  private findRoot(entry: LexiconEntry): LexiconEntry {
    const base = this.derivations.get(entry)?.base;
    return base ? this.findRoot(base) : entry;
  }

  /** Ignores a derivation that derives a proper noun, or gives a second parent, a cycle or an oversized family. */
  addDerivation(derivation: Derivation, maximumSubtreeSize = Infinity): void {
    const { base, derivative } = derivation;
    if (this.derivations.has(derivative) || derivative.partOfSpeech === 'properNoun') return;
    const root = this.findRoot(base);
    const subtreeSize = this.sizesByRoot.get(derivative) ?? 1;
    const size = (this.sizesByRoot.get(root) ?? 1) + subtreeSize;
    if (root === derivative || subtreeSize > maximumSubtreeSize || size > MAXIMUM_FAMILY_SIZE)
      return;
    this.derivations.set(derivative, derivation);
    this.sizesByRoot.set(root, size);
    this.sizesByRoot.delete(derivative);
  }

  /** Returns each family in depth-first order, the most frequent sibling first. */
  listFamilies(): FamilyMember[][] {
    const derivationsByBase = new Map<LexiconEntry, Derivation[]>();
    const derivations = [...this.derivations.values()].sort(
      (first, second) => first.derivative.key - second.derivative.key,
    );
    for (const derivation of derivations)
      appendToGroup(derivationsByBase, derivation.base, derivation);
    const listDescendants = (parent: LexiconEntry, depth: number): FamilyMember[] =>
      (derivationsByBase.get(parent) ?? []).flatMap(({ derivative, source }) => [
        { entry: derivative, parent, depth, source },
        ...listDescendants(derivative, depth + 1),
      ]);
    return [...this.sizesByRoot.keys()].map((root) => {
      const descendants = listDescendants(root, 1);
      const source = descendants[0]?.source ?? 'lutrin';
      return [{ entry: root, parent: null, depth: 0, source }, ...descendants];
    });
  }
}
