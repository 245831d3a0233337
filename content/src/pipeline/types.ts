import type { Lexicon } from '../lexicon/Lexicon';
import type { ProperNoun, Reading } from '../lexicon/types';
import type { SourceDirectories } from '../sources/types';
import type { ContentWriter } from './ContentWriter';

export interface BuildInputs {
  sources: SourceDirectories;
  /** Holds the text written for Lutrin: `entries/`, `guides/` and so on. */
  textDirectory: string;
  log: (message: string) => void;
  /** Records a broken reference in Lutrin's own text. It fails a strict build. */
  reportDefect: (message: string) => void;
}

export interface StageContext extends BuildInputs {
  lexicon: Lexicon;
  writer: ContentWriter;
}

/** Completes work that a stage left running in the background. It is called after the last stage. */
export type StageFinalizer = () => Promise<void>;

export interface Stage {
  name: string;
  run: (context: StageContext) => void | Promise<void> | StageFinalizer;
}

export interface ProperNounInputs extends BuildInputs {
  /** Wiktionnaire's proper nouns. They become entries only through a provider. */
  readings: Reading[];
  /** Returns the Zipf frequency of a capitalized word in the corpora, or 0. */
  getCorpusFrequency: (word: string) => number;
}

export type ProperNounProvider = (inputs: ProperNounInputs) => ProperNoun[];
