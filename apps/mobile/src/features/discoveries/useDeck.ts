import { createDiscoverySampler, type Discovery, type DiscoveryMode } from '@lutrin/lexicon';
import memoize from 'lodash/memoize';
import { useCallback, useEffect, useMemo, useReducer } from 'react';
import { useContentDatabase } from '../../services';
import { deckReducer, EMPTY_DECK, type DeckDirection, type DeckState } from './deckState';

export interface Deck extends DeckState {
  current: Discovery | undefined;
  moveCard(direction: DeckDirection): void;
  retryDraw(): void;
}

/** Draws the selected mode's cards, one ahead, so that the next card shows at once. */
export function useDeck(mode: DiscoveryMode): Deck {
  const database = useContentDatabase();
  // Each mode keeps its sampler, and so its recent draws, for as long as the tab is mounted.
  const getSampler = useMemo(
    () => memoize((drawnMode: DiscoveryMode) => createDiscoverySampler(database, drawnMode)),
    [database],
  );
  const [decks, dispatch] = useReducer(deckReducer, {});
  const deck = decks[mode] ?? EMPTY_DECK;
  const needsCard = deck.status === 'ready' && deck.cards.length < deck.index + 2;

  useEffect(() => {
    if (!needsCard) return;
    dispatch({ type: 'drawStarted', mode });
    getSampler(mode)().then(
      (card) => dispatch({ type: 'drawSucceeded', mode, card }),
      () => dispatch({ type: 'drawFailed', mode }),
    );
  }, [getSampler, mode, needsCard, deck.cards]);

  return {
    ...deck,
    current: deck.cards[deck.index],
    moveCard: useCallback(
      (direction: DeckDirection) => dispatch({ type: 'moved', mode, direction }),
      [mode],
    ),
    retryDraw: () => dispatch({ type: 'retried', mode }),
  };
}
