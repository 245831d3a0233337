import memoize from 'lodash/memoize';
import { isFunctionWord } from '../lexicon/categories';
import type { Lexicon } from '../lexicon/Lexicon';
import type { LexiconEntry, LexiconSense } from '../lexicon/types';

const TOKEN_PATTERN = /\p{L}+(?:-\p{L}+)*’?|[^\p{L}\s]/gu;
const NOUN_MARKER_PATTERN = /^(?:une?|des|du|aux?|la|le|les|sa|son|ses|leurs?|ce|cette|ces|en)$/;
const MAXIMUM_COMPOUND_TOKEN_COUNT = 3;

/** The metalanguage of definitions, which says nothing of the subject. */
const STOP_WORDS = new Set(
  `être avoir faire pouvoir ne pas plus très non bien aussi ainsi comme tout autre même certain
  chose quelque quelqu’un personne action fait résultat état caractère qualité manière façon sorte
  espèce genre type nom terme mot sens dire désigner qualifier relatif rapport concerner relever
  propre synonyme variante orthographe forme dénomination appellation abréviation diminutif
  généralement souvent parfois surtout notamment particulièrement principalement spécialement
  particulier général exemple etc ensemble partie utiliser employer servir permettre consister
  rendre devenir mettre donner plusieurs divers ancien autrefois usuel vernaculaire appeler
  rapporter lier appartenir destiner caractériser constituer composer situer nouveau peu trop
  beaucoup expression locution parler usage opposition`.split(/\s+/),
);

/** Lemmatizes definitions on demand. */
export class DefinitionIndex {
  private readonly wordsBySense = new Map<LexiconSense, LexiconEntry[]>();
  private readonly entriesByToken = new Map<string, LexiconEntry[]>();
  private readonly compounds = new Map<string, LexiconEntry>();
  private readonly compoundHeads = new Set<string>();

  constructor(private readonly lexicon: Lexicon) {
    for (const entry of lexicon.entries) {
      if (entry.kind !== 'expression' || entry.partOfSpeech !== 'noun') continue;
      const tokens = entry.lemma.match(TOKEN_PATTERN) ?? [];
      if (this.findEntries(tokens[0] ?? '').length === 0) continue;
      this.compounds.set(tokens.join(' '), entry);
      this.compoundHeads.add(tokens[0] ?? '');
    }
  }

  /** Returns the distinct content words of the definition, in reading order. */
  listWords(sense: LexiconSense): LexiconEntry[] {
    let words = this.wordsBySense.get(sense);
    if (!words) {
      words = this.parseText(sense.definition);
      this.wordsBySense.set(sense, words);
    }
    return words;
  }

  parseText(text: string): LexiconEntry[] {
    const tokens = (text.charAt(0).toLowerCase() + text.slice(1)).match(TOKEN_PATTERN) ?? [];
    const words = new Set<LexiconEntry>();
    for (let index = 0; index < tokens.length; index++) {
      const compound = this.matchCompound(tokens, index);
      const word = compound?.entry ?? this.selectEntry(tokens[index] ?? '', tokens[index - 1]);
      if (word) words.add(word);
      index += (compound?.tokenCount ?? 1) - 1;
    }
    return [...words];
  }

  private matchCompound(
    tokens: string[],
    index: number,
  ): { entry: LexiconEntry; tokenCount: number } | null {
    if (!this.compoundHeads.has(tokens[index] ?? '')) return null;
    for (let tokenCount = MAXIMUM_COMPOUND_TOKEN_COUNT; tokenCount > 1; tokenCount--) {
      const entry = this.compounds.get(tokens.slice(index, index + tokenCount).join(' '));
      if (entry) return { entry, tokenCount };
    }
    return null;
  }

  private selectEntry(token: string, previousToken?: string): LexiconEntry | undefined {
    const entries = this.findEntries(token);
    const prefersNoun = entries.length > 1 && NOUN_MARKER_PATTERN.test(previousToken ?? 'un');
    const noun = prefersNoun && entries.find(({ partOfSpeech }) => partOfSpeech === 'noun');
    // In "un petit chien", the adjective stays an adjective; in "la porte", the verb is the noun.
    const isFormOfVerb = entries[0]?.partOfSpeech === 'verb' && entries[0].lemma !== token;
    return noun && isFormOfVerb ? noun : entries[0];
  }

  private findEntries(token: string): LexiconEntry[] {
    let entries = this.entriesByToken.get(token);
    if (!entries) {
      entries = token.length > 2 || token === 'os' ? this.lexicon.findByForm(token) : [];
      const [first] = entries;
      if (first && (isFunctionWord(first) || STOP_WORDS.has(first.lemma))) entries = [];
      this.entriesByToken.set(token, entries);
    }
    return entries;
  }
}

/** The stages that read definitions share one index. */
export const getDefinitionIndex = memoize((lexicon: Lexicon) => new DefinitionIndex(lexicon));
