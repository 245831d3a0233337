import { getPoints, judgeGuess, type GameQuestion, type GuessVerdict } from '@lutrin/lexicon';
import sumBy from 'lodash/sumBy';

export interface Outcome {
  question: GameQuestion;
  /** 0 for a skipped question. */
  points: number;
  hintCount: number;
}

export interface GameState {
  questions: GameQuestion[];
  /** Equal to the number of questions once the game is over. */
  index: number;
  outcomes: Outcome[];
  guess: string;
  hintCount: number;
  feedback: GuessVerdict | 'skipped' | null;
}

export type GameAction =
  | { type: 'guessChanged'; guess: string }
  | { type: 'hinted' | 'submitted' | 'skipped' | 'continued' };

export function createGameState(questions: GameQuestion[]): GameState {
  return { questions, index: 0, outcomes: [], guess: '', hintCount: 0, feedback: null };
}

export function isAnswered({ index, outcomes }: GameState): boolean {
  return outcomes.length > index;
}

/** The last letter is never given. */
export function canHint(state: GameState): boolean {
  return (
    !isAnswered(state) && state.hintCount < (state.questions[state.index]?.answer.length ?? 0) - 1
  );
}

export function getScore(outcomes: Outcome[]): number {
  return sumBy(outcomes, 'points');
}

export function countCorrect(outcomes: Outcome[]): number {
  return outcomes.filter(({ points }) => points > 0).length;
}

function endQuestion(
  state: GameState,
  question: GameQuestion,
  feedback: 'correct' | 'skipped',
): GameState {
  const { hintCount } = state;
  const outcome = {
    question,
    hintCount,
    points: feedback === 'correct' ? getPoints(hintCount) : 0,
  };
  return { ...state, feedback, outcomes: [...state.outcomes, outcome] };
}

export function gameReducer(state: GameState, action: GameAction): GameState {
  const question = state.questions[state.index];
  if (!question) return state;
  if (isAnswered(state)) {
    return action.type === 'continued'
      ? { ...state, index: state.index + 1, guess: '', hintCount: 0, feedback: null }
      : state;
  }
  switch (action.type) {
    case 'guessChanged':
      return { ...state, guess: action.guess, feedback: null };
    case 'hinted':
      return canHint(state) ? { ...state, hintCount: state.hintCount + 1, feedback: null } : state;
    case 'submitted': {
      if (state.guess.trim() === '') return state;
      const verdict = judgeGuess(question, state.guess);
      return verdict === 'correct'
        ? endQuestion(state, question, verdict)
        : { ...state, feedback: verdict };
    }
    case 'skipped':
      return endQuestion(state, question, 'skipped');
    case 'continued':
      return state;
  }
}
