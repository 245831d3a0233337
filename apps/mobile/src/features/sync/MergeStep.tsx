import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, useShowToast } from '../../components';
import { StepHeading } from './StepHeading';
import { formatError } from './syncText';

interface MergeStepProps {
  email: string;
  previousEmail: string;
  favoriteCount: number;
  onChoose(shouldMerge: boolean): Promise<void>;
}

export function MergeStep({
  email,
  previousEmail,
  favoriteCount,
  onChoose,
}: MergeStepProps): ReactElement {
  const { t } = useTranslation('sync');
  const showToast = useShowToast();
  const { mutate: chooseMerge, isPending } = useMutation({
    mutationFn: onChoose,
    onError: (error) => showToast({ message: formatError(t, error), isError: true }),
  });
  return (
    <>
      <StepHeading
        title={t('merge.title')}
        body={t('merge.body', { count: favoriteCount, email, previousEmail })}
      />
      <Button label={t('merge.accept')} isDisabled={isPending} onPress={() => chooseMerge(true)} />
      <Button
        label={t('merge.decline')}
        tone="neutral"
        isDisabled={isPending}
        onPress={() => chooseMerge(false)}
      />
      <AppText variant="footnote" color="textTertiary">
        {t('merge.footnote', { count: favoriteCount, previousEmail })}
      </AppText>
    </>
  );
}
