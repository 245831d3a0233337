import type { Sense } from '@lutrin/lexicon';

export interface SenseSection {
  section: number;
  title: string | null;
  /** `marker` is "1", "2"… for a sense and "a", "b"… for a sub-sense. */
  senses: { sense: Sense; marker: string }[];
}

const LETTERS = 'abcdefghijklmnopqrstuvwxyz';

export function createSenseSections(senses: Sense[]): SenseSection[] {
  const sections: SenseSection[] = [];
  let senseCount = 0;
  let subSenseCount = 0;
  for (const sense of senses) {
    let current = sections.at(-1);
    if (current?.section !== sense.section) {
      current = { section: sense.section, title: sense.sectionTitle, senses: [] };
      sections.push(current);
      senseCount = 0;
      subSenseCount = 0;
    }
    if (sense.depth === 0) subSenseCount = 0;
    const marker = sense.depth === 0 ? String(++senseCount) : (LETTERS[subSenseCount++] ?? '·');
    current.senses.push({ sense, marker });
  }
  return sections;
}
