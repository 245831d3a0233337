import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import type { TextRange, UsageNoteType } from '@lutrin/lexicon';
import { appendToGroup } from '../collections';
import type { Lexicon } from '../lexicon/Lexicon';
import type { LexiconEntry } from '../lexicon/types';
import type { StageContext } from '../pipeline/types';
import type { SourceName } from '../sources/types';
import { parseItalics, readUsageNotes } from './readUsageNotes';
import type { EditedNote } from './readUsageNotes';

interface Note {
  type: UsageNoteType;
  text: string;
  italics: TextRange[];
  articleId: number | null;
  source: SourceName;
}

/** Nobody mistakes a word for one that they have never met. */
const MINIMUM_PARONYM_FREQUENCY = 2.5;
/** In Zipf units: a homograph this much rarer than the first is not what a note is about. */
const HOMOGRAPH_FREQUENCY_MARGIN = 1.5;

/** A note names a spelling, which may belong to several entries or be an inflection ("a", "ces"). */
function findConcernedEntries(lexicon: Lexicon, word: string): LexiconEntry[] {
  const [mostProbable] = lexicon.findByForm(word);
  const minimumFrequency = (mostProbable?.forms.get(word) ?? 0) - HOMOGRAPH_FREQUENCY_MARGIN;
  const homographs = lexicon.findByLemma(word);
  const current = homographs.filter((entry) => (entry.forms.get(word) ?? 0) >= minimumFrequency);
  const target = lexicon.findLinkTarget(word);
  return uniq([...current, ...(target ? [target] : [])]);
}

function findArticleId({ writer, reportDefect }: StageContext, note: EditedNote): number | null {
  if (!note.guide) return null;
  const id = writer.database
    .prepare<[string], number>('SELECT id FROM guide_nodes WHERE slug = ?')
    .pluck()
    .get(note.guide);
  if (id === undefined)
    reportDefect(
      `${note.fileName}: "${note.words.join()}" links to the unknown guide "${note.guide}"`,
    );
  return id ?? null;
}

function groupEditedNotes(context: StageContext): Map<LexiconEntry, Note[]> {
  const notesByEntry = new Map<LexiconEntry, Note[]>();
  for (const edited of readUsageNotes(context.textDirectory)) {
    const note: Note = {
      type: edited.type,
      ...parseItalics(edited.text),
      articleId: findArticleId(context, edited),
      source: 'lutrin',
    };
    const entries = edited.words.flatMap((word) => {
      const wordEntries = findConcernedEntries(context.lexicon, word);
      if (wordEntries.length === 0)
        context.reportDefect(`${edited.fileName}: "${word}" has no entry`);
      return wordEntries;
    });
    for (const entry of uniq(entries)) appendToGroup(notesByEntry, entry, note);
  }
  return notesByEntry;
}

function classifyNote(text: string): UsageNoteType {
  if (/pas (?:être )?confond/i.test(text)) return 'confusion';
  return /anglicisme|calque de l’anglais/i.test(text) ? 'anglicism' : 'other';
}

function listSourceNotes(entry: LexiconEntry): Note[] {
  return entry.sections.flatMap(({ notes, source }) =>
    notes.map((text) => ({ type: classifyNote(text), text, italics: [], articleId: null, source })),
  );
}

/** Leaves out the paronyms that `otherNotes` already discuss. */
function createParonymNotes(lexicon: Lexicon, entry: LexiconEntry, otherNotes: Note[]): Note[] {
  const source = entry.sections.find((section) => section.paronyms.length > 0)?.source;
  const paronyms = uniq(entry.sections.flatMap((section) => section.paronyms)).filter((word) => {
    const [target] = lexicon.findByLemma(word);
    const isWorthMentioning =
      target && !target.isOffensive && target.frequency >= MINIMUM_PARONYM_FREQUENCY;
    return (
      isWorthMentioning &&
      word !== entry.lemma &&
      !otherNotes.some(({ text }) => text.toLowerCase().includes(word))
    );
  });
  if (!source || paronyms.length === 0) return [];
  const list = new Intl.ListFormat('fr', { type: 'disjunction' }).format(
    paronyms.map((word) => `*${word}*`),
  );
  return [
    {
      type: 'confusion',
      ...parseItalics(`Ne pas confondre avec ${list}.`),
      articleId: null,
      source,
    },
  ];
}

export function writeUsageNotes(context: StageContext): void {
  const { lexicon, writer } = context;
  const editedNotes = groupEditedNotes(context);
  for (const entry of lexicon.entries) {
    const notes = [...(editedNotes.get(entry) ?? []), ...listSourceNotes(entry)];
    uniqBy([...notes, ...createParonymNotes(lexicon, entry, notes)], 'text').forEach(
      (note, position) => {
        writer.insertRow('usage_notes', {
          entry_key: entry.key,
          position,
          type: note.type,
          sentence_key: writer.internSentence(note.text),
          italics: JSON.stringify(note.italics),
          article_id: note.articleId,
          source_key: writer.getSourceKey(note.source),
        });
      },
    );
  }
}
