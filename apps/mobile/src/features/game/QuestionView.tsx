import { getPoints, type GameQuestion } from '@lutrin/lexicon';
import { useEffect, type Dispatch, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { AppText, Button, Card, Column, Entrance, StackHeader, TextField } from '../../components';
import { useServices } from '../../services';
import { createStyles, radii, sizes, spacing, useLayout, type ColorName } from '../../theme';
import { canHint, getScore, isAnswered, type GameAction, type GameState } from './gameState';
import { LetterSlots } from './LetterSlots';
import { ProgressSegments } from './ProgressSegments';

const MAX_GUESS_LENGTH = 40;
const FEEDBACK_COLORS: Record<NonNullable<GameState['feedback']>, ColorName> = {
  correct: 'success',
  synonym: 'accentText',
  wrong: 'error',
  skipped: 'error',
};

interface QuestionViewProps {
  state: GameState;
  question: GameQuestion;
  dispatch: Dispatch<GameAction>;
}

export function QuestionView({ state, question, dispatch }: QuestionViewProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('game');
  const { playHaptic } = useServices();
  const { isShort } = useLayout();
  const { index, questions, outcomes, guess, hintCount, feedback } = state;
  const { answer, category, definition } = question;
  const hasAnswer = isAnswered(state);
  const count = getPoints(hintCount);
  const message = feedback
    ? t(`feedback.${feedback}`, { count, answer })
    : t('availablePoints', { count });
  const messageColor = feedback ? FEEDBACK_COLORS[feedback] : 'textSecondary';
  const width = isShort ? 'wideColumn' : 'readingColumn';
  const advanceGame = (): void => dispatch({ type: hasAnswer ? 'continued' : 'submitted' });

  useEffect(() => {
    if (!feedback) return;
    AccessibilityInfo.announceForAccessibility(message);
    if (feedback !== 'skipped') playHaptic(feedback === 'correct' ? 'success' : 'error');
  }, [feedback, message, playHaptic]);

  // Pinned above the field where there is room, so that the keyboard never hides a hint or a verdict.
  const answerSlots = (
    <View style={[styles.answer, isShort && styles.half]}>
      <LetterSlots
        answer={answer}
        guess={guess}
        revealedCount={hasAnswer ? answer.length : hintCount}
        revealedColor={hasAnswer ? messageColor : 'accentText'}
      />
      <AppText variant={feedback ? 'control' : 'footnote'} color={messageColor} isCentered>
        {message}
      </AppText>
    </View>
  );

  return (
    <>
      <StackHeader title={t('progress', { number: index + 1, total: questions.length })}>
        <AppText variant="button" color="accentText" style={styles.score}>
          {getScore(outcomes)}
        </AppText>
      </StackHeader>
      <Column width={width}>
        <ProgressSegments state={state} />
      </Column>
      <ScrollView
        keyboardShouldPersistTaps="always"
        tabIndex={0}
        contentContainerStyle={styles.content}
      >
        <Column width={width} style={[styles.body, isShort && styles.row]}>
          <Entrance key={index} style={isShort && styles.half}>
            <Card style={[styles.prompt, isShort && styles.compactPrompt]}>
              <AppText variant="tag" color="accentText" isCentered>
                {`${category} · ${t('letterCount', { count: answer.length })}`}
              </AppText>
              <AppText variant={isShort ? 'example' : 'prompt'} isCentered testID="game-definition">
                {definition}
              </AppText>
            </Card>
          </Entrance>
          {isShort && answerSlots}
        </Column>
      </ScrollView>
      <Column width={width} style={[styles.footer, isShort && styles.row]}>
        {!isShort && answerSlots}
        <View style={[styles.row, styles.entry, isShort && styles.half]}>
          <View style={styles.half}>
            <TextField
              label={t('fieldLabel')}
              isLabelHidden
              placeholder={t('placeholder')}
              value={guess}
              onChangeText={(text) => dispatch({ type: 'guessChanged', guess: text })}
              onSubmitEditing={advanceGame}
              maxLength={MAX_GUESS_LENGTH}
              autoComplete="off"
              autoFocus={!isShort}
              returnKeyType="go"
            />
          </View>
          {!hasAnswer && (
            <Button label={t('submit')} isDisabled={guess.trim() === ''} onPress={advanceGame} />
          )}
        </View>
        <View style={[styles.row, isShort && styles.half]}>
          {hasAnswer ? (
            <Button
              label={t(index + 1 < questions.length ? 'continue' : 'showScore')}
              onPress={advanceGame}
              style={styles.button}
            />
          ) : (
            <>
              <Button
                label={t('hint')}
                icon="hint"
                tone="neutral"
                isDisabled={!canHint(state)}
                onPress={() => dispatch({ type: 'hinted' })}
                style={styles.button}
              />
              <Button
                label={t('skip')}
                tone="neutral"
                onPress={() => dispatch({ type: 'skipped' })}
                style={styles.button}
              />
            </>
          )}
        </View>
      </Column>
    </>
  );
}

const useStyles = createStyles(() => ({
  score: { paddingRight: spacing.sm },
  content: { flexGrow: 1, justifyContent: 'center' },
  body: { gap: spacing.xl, paddingTop: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  half: { flex: 1 },
  prompt: { gap: spacing.xs, borderRadius: radii.card },
  compactPrompt: { gap: 0, paddingVertical: spacing.sm },
  answer: { gap: spacing.sm },
  footer: { gap: spacing.sm, paddingVertical: spacing.sm },
  entry: { minHeight: sizes.header, alignItems: 'flex-start' },
  button: { flexGrow: 1, flexShrink: 1 },
}));
