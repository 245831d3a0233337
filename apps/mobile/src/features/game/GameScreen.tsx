import { createGame, type GameQuestion } from '@lutrin/lexicon';
import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import { useEffect, useReducer, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, QueryView, RowsSkeleton, Screen, StackHeader } from '../../components';
import { addGameSession, useUserWrite } from '../../database';
import { useAppNavigation } from '../../navigation';
import { useContentQuery, useServices } from '../../services';
import { countCorrect, createGameState, gameReducer, getScore } from './gameState';
import { QuestionView } from './QuestionView';
import { ResultsView } from './ResultsView';

interface GameSetup {
  questions: GameQuestion[];
  startedAt: number;
}

export function GameScreen(): ReactElement {
  const { t } = useTranslation('game');
  const { createUuid } = useServices();
  const [sessionId, setSessionId] = useState(createUuid);
  const query = useContentQuery(['game', sessionId], async (database): Promise<GameSetup> => ({
    questions: await createGame(database),
    startedAt: Date.now(),
  }));
  return (
    <Screen avoidsKeyboard>
      {!query.data && <StackHeader title={t('title')} />}
      <QueryView query={query} skeleton={<RowsSkeleton rowCount={2} lineCount={3} />}>
        {(setup) => (
          <Game
            key={sessionId}
            sessionId={sessionId}
            {...setup}
            onReplay={() => setSessionId(createUuid())}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function Game({
  sessionId,
  questions,
  startedAt,
  onReplay,
}: GameSetup & { sessionId: string; onReplay(): void }): ReactElement {
  const { t } = useTranslation('game');
  const navigation = useAppNavigation();
  const writeUserData = useUserWrite('gameSessions');
  const [state, dispatch] = useReducer(gameReducer, questions, createGameState);
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  const { outcomes } = state;
  const question = questions[state.index];
  const isFinished = outcomes.length === questions.length;

  usePreventRemove(!isFinished, ({ data }) => setLeaveAction(data.action));

  useEffect(() => {
    if (!isFinished) return;
    const session = {
      id: sessionId,
      startedAt,
      questions: outcomes.length,
      correct: countCorrect(outcomes),
      score: getScore(outcomes),
      hintsUsed: sumBy(outcomes, 'hintCount'),
    };
    void writeUserData((database) => addGameSession(database, session));
  }, [isFinished, outcomes, sessionId, startedAt, writeUserData]);

  function leaveGame(): void {
    setLeaveAction(null);
    if (leaveAction) navigation.dispatch(leaveAction);
  }

  if (!question) return <ResultsView outcomes={outcomes} onReplay={onReplay} />;
  return (
    <>
      <QuestionView state={state} question={question} dispatch={dispatch} />
      <Dialog
        isVisible={leaveAction !== null}
        title={t('leaveTitle')}
        body={t('leaveBody')}
        confirmLabel={t('leave')}
        cancelLabel={t('stay')}
        isDestructive
        onConfirm={leaveGame}
        onCancel={() => setLeaveAction(null)}
      />
    </>
  );
}
