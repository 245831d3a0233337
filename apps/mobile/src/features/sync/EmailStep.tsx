import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncError } from '../../api';
import { AppText, Button, TextField } from '../../components';
import { StepHeading } from './StepHeading';
import { useSyncController } from './SyncProvider';
import { formatError } from './syncText';

const MAX_EMAIL_LENGTH = 254;

interface EmailStepProps {
  email: string;
  onChangeEmail(email: string): void;
  onCodeSent(): void;
}

export function EmailStep({ email, onChangeEmail, onCodeSent }: EmailStepProps): ReactElement {
  const { t } = useTranslation('sync');
  const controller = useSyncController();
  const request = useMutation({
    // The server validates `email`: this check only avoids a request.
    mutationFn: async () => {
      if (!email.includes('@')) throw new SyncError('invalidEmail', 'email has no "@"');
      await controller.requestCode(email.trim());
    },
    onSuccess: onCodeSent,
  });

  function submitEmail(): void {
    if (!request.isPending) request.mutate();
  }

  return (
    <>
      <StepHeading title={t('signIn.emailTitle')} body={t('signIn.emailBody')} />
      <TextField
        label={t('signIn.emailLabel')}
        placeholder={t('signIn.emailPlaceholder')}
        value={email}
        error={request.isError ? formatError(t, request.error) : undefined}
        onChangeText={(text) => {
          if (request.isError) request.reset();
          onChangeEmail(text);
        }}
        onSubmitEditing={submitEmail}
        readOnly={request.isPending}
        autoFocus
        inputMode="email"
        autoComplete="email"
        enterKeyHint="send"
        maxLength={MAX_EMAIL_LENGTH}
      />
      <Button
        label={t(request.isPending ? 'signIn.sending' : 'signIn.sendCode')}
        isDisabled={request.isPending}
        onPress={submitEmail}
      />
      <AppText variant="footnote" color="textTertiary">
        {t('signIn.privacy')}
      </AppText>
    </>
  );
}
