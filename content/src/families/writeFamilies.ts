import type { StageContext } from '../pipeline/types';
import { DerivationFinder } from './DerivationFinder';
import { FamilyForest } from './FamilyForest';
import { readMorphyNet } from './readMorphyNet';

/** An inference is too weak a reason to merge two large families. */
const MAXIMUM_INFERRED_SUBTREE_SIZE = 25;

export function writeFamilies({ lexicon, writer, sources }: StageContext): void {
  const finder = new DerivationFinder(lexicon);
  const forest = new FamilyForest();
  // The first derivation of a word wins, so the most reliable evidence comes first.
  const statedDerivations = [
    ...finder.listConversions(),
    ...finder.listStatedDerivations(),
    ...finder.listMorphyNetDerivations(sources.morphynet ? readMorphyNet(sources.morphynet) : []),
  ];
  const inferredDerivations = [
    ...finder.listDefinedDerivations(),
    ...finder.listListedDerivations(),
    ...finder.listLearnedDerivations(),
    ...finder.listRelatedDerivations(),
    ...finder.listAlternations(),
  ].filter((derivation) => !finder.contradictsEtymologies(derivation));
  for (const derivation of statedDerivations) forest.addDerivation(derivation);
  for (const derivation of inferredDerivations)
    forest.addDerivation(derivation, MAXIMUM_INFERRED_SUBTREE_SIZE);
  for (const members of forest.listFamilies()) {
    // The adjective and the noun "kitsch" alone are one word, not a family.
    if (new Set(members.map(({ entry }) => entry.lemma)).size < 2) continue;
    for (const [position, { entry, parent, depth, source }] of members.entries()) {
      writer.insertRow('family_members', {
        entry_key: entry.key,
        family_key: members[0]?.entry.key ?? entry.key,
        parent_key: parent?.key ?? null,
        position,
        depth,
        source_key: writer.getSourceKey(source),
      });
    }
  }
}
