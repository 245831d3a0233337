import type { RelationGraphs } from '../listCandidates';
import type { NetworkLink } from '../networks/types';
import { AnalogyCollector } from './AnalogyCollector';
import { addDefinitionAnalogies } from './definitionAnalogies';
import { addEditedAnalogies, addWiktionaryAnalogies } from './listedAnalogies';
import { listMainSenses } from './mainSenses';
import { addNetworkAnalogies } from './networkAnalogies';
import { addSimilarSenses } from './similarSenses';

export function collectAnalogies(
  graphs: RelationGraphs,
  networkLinks: NetworkLink[],
  familyKeys: Map<number, number>,
): AnalogyCollector {
  const { vocabulary } = graphs;
  const collector = new AnalogyCollector(graphs, familyKeys);
  addEditedAnalogies(collector, vocabulary);
  addWiktionaryAnalogies(collector, vocabulary);
  addNetworkAnalogies(collector, vocabulary, networkLinks);
  const mainSenses = listMainSenses(vocabulary);

  addDefinitionAnalogies(collector, vocabulary, mainSenses);
  addSimilarSenses(collector, mainSenses);
  return collector;
}
