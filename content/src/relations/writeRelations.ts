import groupBy from 'lodash/groupBy';
import uniqBy from 'lodash/uniqBy';
import { RELATION_TYPES } from '@lutrin/lexicon';
import type { LexiconEntry } from '../lexicon/types';
import type { ContentWriter } from '../pipeline/ContentWriter';
import type { StageContext } from '../pipeline/types';
import { collectAnalogies } from './analogies/collectAnalogies';
import { buildAntonymGraph } from './buildAntonymGraph';
import { buildSynonymGraph } from './buildSynonymGraph';
import { getDefinitionIndex } from './DefinitionIndex';
import { reportUnresolvedLinks } from './editedLinks';
import { groupBySense } from './groupBySense';
import { LinkLabeler } from './LinkLabeler';
import { MeaningIndex } from './MeaningIndex';
import { readNetworks } from './networks/readNetworks';
import { readThesaurus } from './networks/readThesaurus';
import { getMainRegister } from './registers';
import { TermIndex } from './TermIndex';
import type { WordGroup } from './types';

function writeGroups(
  writer: ContentWriter,
  entry: LexiconEntry,
  type: number,
  groups: WordGroup[],
): void {
  const acceptsSlurs = groups.length > 0 && getMainRegister(entry) === 'injur.';
  let position = 0;
  // The page groups rows by heading, so groups with equal headings are merged.
  for (const sameGroups of Object.values(groupBy(groups, ({ heading }) => `:${heading}`))) {
    const heading = sameGroups[0]?.heading;
    const words = sameGroups.flatMap((group) => group.words);
    for (const { term, text, label, source } of uniqBy(words, 'text')) {
      if (label === 'injur.' && !acceptsSlurs) continue;
      writer.insertRow('relations', {
        entry_key: entry.key,
        type,
        position: position++,
        heading_key: heading ? writer.internHeading(heading) : null,
        target_key: term.entry.key,
        display: text === term.entry.lemma ? null : text,
        label,
        source_key: writer.getSourceKey(source),
      });
    }
  }
}

/** Writes the synonyms, antonyms and analogies. Run it after `families`. */
export function writeRelations({ lexicon, writer, sources, reportDefect }: StageContext): void {
  reportUnresolvedLinks(lexicon, reportDefect);
  const definitions = getDefinitionIndex(lexicon);
  const meanings = new MeaningIndex(lexicon.entries, definitions);
  const vocabulary = { lexicon, terms: new TermIndex(lexicon), definitions, meanings };
  const networkLinks = readNetworks(sources);
  const thesaurusDirectory = sources['grammalecte-lexicon'];
  const thesaurus = thesaurusDirectory ? readThesaurus(thesaurusDirectory) : [];
  const synonyms = buildSynonymGraph(vocabulary, networkLinks, thesaurus);
  const antonyms = buildAntonymGraph(vocabulary, networkLinks, synonyms);
  const graphs = { vocabulary, synonyms, antonyms, labeler: new LinkLabeler(vocabulary, synonyms) };
  const familyRows = writer.database
    .prepare<[], [number, number]>('SELECT entry_key, family_key FROM family_members')
    .raw()
    .all();
  const analogies = collectAnalogies(graphs, networkLinks, new Map(familyRows));

  for (const entry of lexicon.entries) {
    const groups = groupBySense(entry, graphs);
    writeGroups(writer, entry, RELATION_TYPES.synonyms, groups.synonyms);
    writeGroups(writer, entry, RELATION_TYPES.antonyms, groups.antonyms);
    writeGroups(writer, entry, RELATION_TYPES.analogies, analogies.listGroups(entry));
  }
}
