import type { Discovery, DiscoveryMode } from '@lutrin/lexicon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, ReadErrorView, RowsSkeleton, StateView } from '../../components';
import { createStyles, opacities, radii, spacing } from '../../theme';
import type { DeckDirection } from './deckState';
import { DiscoveryCard } from './DiscoveryCard';
import { SwipeCard } from './SwipeCard';
import type { Deck } from './useDeck';

export function CardStack({ deck, mode }: { deck: Deck; mode: DiscoveryMode }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('discoveries');
  const { status, current, outgoing, moveCount, moveCard, retryDraw } = deck;

  if (status === 'failed') return <ReadErrorView onRetry={retryDraw} />;
  if (status === 'empty')
    return <StateView icon="discoveries" title={t('emptyTitle')} body={t('emptyBody')} />;

  function renderCard(
    card: Discovery,
    key: number,
    exitDirection: DeckDirection | null,
  ): ReactElement {
    return (
      <SwipeCard key={key} exitDirection={exitDirection} onSwipe={moveCard}>
        <DiscoveryCard discovery={card} mode={mode} />
      </SwipeCard>
    );
  }

  return (
    <View style={styles.stack}>
      <Card style={[styles.backCard, styles.farCard]} />
      <Card style={[styles.backCard, styles.nearCard]} />
      <Card style={[StyleSheet.absoluteFill, styles.blankCard]}>
        {!current && <RowsSkeleton rowCount={1} lineCount={3} />}
      </Card>
      {/* The outgoing card keeps the key that it had in front, so it flies out from where the finger left it. */}
      {[
        current && renderCard(current, moveCount, null),
        outgoing && renderCard(outgoing.card, moveCount - 1, outgoing.direction),
      ]}
    </View>
  );
}

const useStyles = createStyles(() => ({
  stack: { flex: 1, marginTop: spacing.lg },
  blankCard: { justifyContent: 'center', borderRadius: radii.card },
  backCard: { position: 'absolute', bottom: spacing.xxl, borderRadius: radii.card },
  farCard: { top: -spacing.lg, left: spacing.xxl, right: spacing.xxl, opacity: opacities.pressed },
  nearCard: { top: -spacing.sm, left: spacing.md, right: spacing.md },
}));
