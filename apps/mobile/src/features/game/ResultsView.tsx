import { MAX_POINTS } from '@lutrin/lexicon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Button,
  Column,
  Entrance,
  Icon,
  ReadingScrollView,
  SectionLabel,
  StackHeader,
  useShareText,
  useShowToast,
  WordRow,
} from '../../components';
import { getBestScore, useUserQuery } from '../../database';
import { useAppNavigation } from '../../navigation';
import { useServices } from '../../services';
import { createStyles, spacing, useLayout } from '../../theme';
import { FavoriteButton } from '../favorites';
import { countCorrect, getScore, type Outcome } from './gameState';
import { ScoreRing } from './ScoreRing';

function getScoreLevel(scoreFraction: number): 'high' | 'medium' | 'low' {
  if (scoreFraction >= 0.8) return 'high';
  return scoreFraction >= 0.4 ? 'medium' : 'low';
}

export function ResultsView({
  outcomes,
  onReplay,
}: {
  outcomes: Outcome[];
  onReplay(): void;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('game');
  const navigation = useAppNavigation();
  const { networkMonitor } = useServices();
  const { isShort } = useLayout();
  const shareText = useShareText();
  const showToast = useShowToast();
  const { data: bestScore } = useUserQuery(['gameSessions', 'bestScore'], getBestScore);
  const score = getScore(outcomes);
  const total = outcomes.length * MAX_POINTS;

  async function shareScore(): Promise<void> {
    if (await networkMonitor.checkIsOnline()) shareText(t('shareText', { count: score, total }));
    else showToast({ message: t('shareOffline'), isError: true });
  }

  return (
    <>
      <StackHeader title={t('resultsTitle')} />
      <ReadingScrollView>
        <Column style={styles.column}>
          <Entrance style={[styles.summary, isShort && styles.wideSummary]}>
            <ScoreRing score={score} total={total} />
            <View style={styles.verdict}>
              <AppText variant="title" role="heading" aria-level={2} isCentered>
                {t(`scoreLevels.${getScoreLevel(score / total)}`)}
              </AppText>
              <AppText color="textSecondary" isCentered>
                {t('foundCount', { count: countCorrect(outcomes), total: outcomes.length })}
              </AppText>
              <View style={styles.bestScore}>
                <Icon name="trophy" size="sm" color="accentText" />
                <AppText variant="control" color="accentText">
                  {t('bestScore', { score: Math.max(score, bestScore ?? 0) })}
                </AppText>
              </View>
            </View>
          </Entrance>
          <View style={styles.buttons}>
            <Button
              label={t('share')}
              icon="share"
              tone="neutral"
              onPress={() => void shareScore()}
              style={styles.button}
            />
            <Button label={t('replay')} onPress={onReplay} style={styles.button} />
          </View>
          <SectionLabel title={t('recap')} />
          {outcomes.map(({ question: { id, answer, category, definition }, points }) => (
            <WordRow
              key={id}
              title={answer}
              category={category}
              description={definition}
              onPress={() => navigation.push('Summary', { entryId: id })}
            >
              <AppText variant="tag" color={points > 0 ? 'success' : 'error'}>
                {points > 0 ? `+${points}` : t('skipped')}
              </AppText>
              <FavoriteButton kind="word" refId={id} label={answer} />
            </WordRow>
          ))}
        </Column>
      </ReadingScrollView>
    </>
  );
}

const useStyles = createStyles(() => ({
  column: { paddingTop: spacing.sm, paddingBottom: spacing.xxl },
  summary: { alignItems: 'center', gap: spacing.lg },
  wideSummary: { flexDirection: 'row', justifyContent: 'space-evenly' },
  verdict: { flexShrink: 1, alignItems: 'center', gap: spacing.xs },
  bestScore: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xl },
  button: { flexGrow: 1 },
}));
