import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { Session } from '../../api';
import { Column, Screen, StackHeader, useShowToast } from '../../components';
import { countFavorites, getSyncState, useUserDatabase } from '../../database';
import type { ScreenProps } from '../../navigation';
import { createStyles, sizes, spacing } from '../../theme';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { MergeStep } from './MergeStep';
import { useSyncController } from './SyncProvider';

type Step =
  | { name: 'email' | 'code' }
  | { name: 'merge'; session: Session; previousEmail: string; favoriteCount: number };

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('sync');
  const database = useUserDatabase();
  const controller = useSyncController();
  const showToast = useShowToast();
  const [email, setEmail] = useState('');
  const [step, setStep] = useState<Step>({ name: 'email' });

  async function completeSignIn(session: Session, shouldMerge: boolean): Promise<void> {
    await controller.signIn(session, shouldMerge);
    showToast({ message: t('signIn.done') });
    // The user may have left during the request.
    if (navigation.getState().routes.at(-1)?.name === 'SignIn') navigation.pop();
  }

  async function handleSession(session: Session): Promise<void> {
    const { account } = await getSyncState(database);
    const { word, article } = await countFavorites(database);
    const favoriteCount = word + article;
    if (account && account.email !== session.email && favoriteCount > 0)
      setStep({ name: 'merge', session, previousEmail: account.email, favoriteCount });
    else await completeSignIn(session, false);
  }

  return (
    <Screen avoidsKeyboard>
      <StackHeader title={t('signIn.title')} />
      <ScrollView keyboardShouldPersistTaps="handled">
        <Column style={styles.form}>
          {step.name === 'email' && (
            <EmailStep
              email={email}
              onChangeEmail={setEmail}
              onCodeSent={() => setStep({ name: 'code' })}
            />
          )}
          {step.name === 'code' && (
            <CodeStep
              email={email.trim()}
              onSession={handleSession}
              onChangeEmail={() => setStep({ name: 'email' })}
            />
          )}
          {step.name === 'merge' && (
            <MergeStep
              email={step.session.email}
              previousEmail={step.previousEmail}
              favoriteCount={step.favoriteCount}
              onChoose={(shouldMerge) => completeSignIn(step.session, shouldMerge)}
            />
          )}
        </Column>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  form: { maxWidth: sizes.dialog + 4 * spacing.xl, gap: spacing.lg, paddingVertical: spacing.lg },
}));
