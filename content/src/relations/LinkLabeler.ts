import maxBy from 'lodash/maxBy';
import { abbreviateRegister } from '../lexicon/labels';
import type { WordLink } from '../lexicon/types';
import type { LinkGraph } from './LinkGraph';
import { getRegister, isColloquialRegister, isOffensiveRegister } from './registers';
import type { Term } from './TermIndex';
import type { Vocabulary } from './types';

const COMMON_FREQUENCY = 3.2;
const MENTION_SCORE = 3;
/** Below this, the first sense is the better guess. */
const MINIMUM_SENSE_SCORE = 2;

/** Finds the register of a word in the sense that it shares with another. */
export class LinkLabeler {
  private readonly registersByTerm = new Map<Term, (string | null)[]>();
  private readonly editedLabels = new Map<string, string | null>();

  constructor(
    private readonly vocabulary: Vocabulary,
    private readonly synonyms: LinkGraph,
  ) {
    const senses = vocabulary.lexicon.entries.flatMap(({ edited }) => edited?.senses ?? []);
    for (const { word, label } of senses.flatMap((sense) => sense.synonyms)) {
      const isConsistent = !this.editedLabels.has(word) || this.editedLabels.get(word) === label;
      this.editedLabels.set(word, isConsistent ? label : null);
    }
  }

  /** `link` is the source's link from `origin` to `target`, if there is one. */
  getLabel(origin: Term, target: Term, link?: WordLink): string | null {
    const registers = this.listRegisters(target);
    const isUniform = registers.every((register) => register === registers[0]);
    const senseIndex = isUniform ? 0 : this.findSharedSenseIndex(origin, target);
    const register = registers[senseIndex] ?? null;
    if (isOffensiveRegister(register)) return register;
    const linkRegister = link && link.labels.length > 0 ? abbreviateRegister(link.labels) : null;
    if (linkRegister) return linkRegister;
    // The match of a minor sense is a guess, which must not mark a common word as dated or regional.
    const isDoubtful =
      senseIndex > 0 &&
      target.entry.frequency >= COMMON_FREQUENCY &&
      !isColloquialRegister(register);
    if (isDoubtful) return registers[0] ?? null;
    return register ?? (isUniform ? this.editedLabels.get(target.text) : null) ?? null;
  }

  private listRegisters(term: Term): (string | null)[] {
    let registers = this.registersByTerm.get(term);
    if (!registers) {
      registers = term.senses.map((sense) => getRegister(term.entry, sense));
      this.registersByTerm.set(term, registers);
    }
    return registers;
  }

  private findSharedSenseIndex(origin: Term, target: Term): number {
    const { definitions, meanings, terms } = this.vocabulary;
    const originVector = meanings.getTermVector(origin);
    const originLinks = this.synonyms.getLinks(origin);
    const scores = target.senses.map((sense) => {
      const words = definitions.listWords(sense);
      let score = 0;
      for (const word of words) {
        if (word.lemma === origin.entry.lemma) score += MENTION_SCORE;
        else if (originLinks.has(terms.getTerm(word))) score += words.length > 2 ? 1 : 2;
        else score += originVector.get(word.lemma) ?? 0;
      }
      return score >= MINIMUM_SENSE_SCORE ? score : 0;
    });
    return maxBy([...scores.keys()], (index) => scores[index]) ?? 0;
  }
}
