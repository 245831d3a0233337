import type { Discovery, DiscoveryMode } from '@lutrin/lexicon';

export type DeckDirection = 'next' | 'previous';

export interface DeckState {
  status: 'ready' | 'drawing' | 'empty' | 'failed';
  cards: Discovery[];
  index: number;
  /** Counts the moves, so that each showing of a card has its own React key. */
  moveCount: number;
  /** The card that the last move replaced. */
  outgoing: { card: Discovery; direction: DeckDirection } | null;
}

type DeckAction = { mode: DiscoveryMode } & (
  | { type: 'drawStarted' | 'drawFailed' | 'retried' }
  | { type: 'drawSucceeded'; card: Discovery | null }
  | { type: 'moved'; direction: DeckDirection }
);

type Decks = Partial<Record<DiscoveryMode, DeckState>>;

export const EMPTY_DECK: DeckState = {
  status: 'ready',
  cards: [],
  index: 0,
  moveCount: 0,
  outgoing: null,
};

function moveDeck(deck: DeckState, direction: DeckDirection): DeckState {
  const index = deck.index + (direction === 'next' ? 1 : -1);
  const card = deck.cards[deck.index];
  if (!card || !deck.cards[index]) return deck;
  return { ...deck, index, moveCount: deck.moveCount + 1, outgoing: { card, direction } };
}

function reduceDeck(deck: DeckState, action: DeckAction): DeckState {
  switch (action.type) {
    case 'drawStarted':
      return { ...deck, status: 'drawing' };
    case 'drawSucceeded':
      return action.card
        ? { ...deck, status: 'ready', cards: [...deck.cards, action.card] }
        : { ...deck, status: 'empty' };
    case 'drawFailed':
      return { ...deck, status: 'failed' };
    case 'retried':
      return { ...deck, status: 'ready' };
    case 'moved':
      return moveDeck(deck, action.direction);
  }
}

export function deckReducer(decks: Decks, action: DeckAction): Decks {
  return { ...decks, [action.mode]: reduceDeck(decks[action.mode] ?? EMPTY_DECK, action) };
}
