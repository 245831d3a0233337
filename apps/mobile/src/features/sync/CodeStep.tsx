import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SyncError, type Session } from '../../api';
import { Button, LinkRow, TextField, useShowToast } from '../../components';
import { createStyles, fonts, spacing } from '../../theme';
import { StepHeading } from './StepHeading';
import { useSyncController } from './SyncProvider';
import { formatError } from './syncText';

const CODE_LENGTH = 6;

interface CodeStepProps {
  email: string;
  onSession(session: Session): Promise<void>;
  onChangeEmail(): void;
}

export function CodeStep({ email, onSession, onChangeEmail }: CodeStepProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('sync');
  const controller = useSyncController();
  const showToast = useShowToast();
  const [code, setCode] = useState('');

  const verification = useMutation({
    mutationFn: async (digits: string) => {
      // An incomplete code would consume one of the allowed attempts.
      if (digits.length < CODE_LENGTH)
        throw new SyncError('invalidCode', `Expected ${CODE_LENGTH} digits; got ${digits.length}`);
      await onSession(await controller.verifyCode(email, digits));
    },
  });
  const resend = useMutation({
    mutationFn: () => controller.requestCode(email),
    onSuccess: () => {
      setCode('');
      verification.reset();
      showToast({ message: t('signIn.resent') });
    },
    onError: (error) => showToast({ message: formatError(t, error), isError: true }),
  });

  function submitCode(digits: string): void {
    if (!verification.isPending) verification.mutate(digits);
  }

  // No maxLength on the field: it would truncate a pasted code that has spaces.
  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (digits === code) return;
    setCode(digits);
    if (digits.length === CODE_LENGTH) submitCode(digits);
    else if (verification.isError) verification.reset();
  }

  return (
    <>
      <StepHeading title={t('signIn.codeTitle')} body={t('signIn.codeBody', { email })} />
      <TextField
        label={t('signIn.codeLabel')}
        value={code}
        error={verification.isError ? formatError(t, verification.error) : undefined}
        onChangeText={changeCode}
        onSubmitEditing={() => submitCode(code)}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.code}
      />
      <Button
        label={t(verification.isPending ? 'signIn.verifying' : 'signIn.verify')}
        isDisabled={verification.isPending}
        onPress={() => submitCode(code)}
      />
      <View style={styles.links}>
        <LinkRow
          icon="sync"
          label={t(resend.isPending ? 'signIn.sending' : 'signIn.resend')}
          onPress={() => !resend.isPending && resend.mutate()}
        />
        <LinkRow icon="mail" label={t('signIn.changeEmail')} onPress={onChangeEmail} />
      </View>
    </>
  );
}

const useStyles = createStyles(({ typography }) => ({
  code: {
    fontFamily: fonts.mono,
    fontSize: typography.title.fontSize,
    letterSpacing: spacing.sm,
    textAlign: 'center',
  },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
}));
