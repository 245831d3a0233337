import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, RowGroup } from '../../components';
import {
  countHistoryItems,
  invalidateScope,
  updateSettings,
  useUserQuery,
  useUserWrite,
} from '../../database';
import { ChoiceRow } from './ChoiceRow';
import { useSettings } from './SettingsProvider';

const HISTORY_LIMITS = [100, 500, 1000];

export function HistorySection(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const queryClient = useQueryClient();
  const { historyLimit } = useSettings();
  const writeSettings = useUserWrite('settings');
  const itemCount = useUserQuery(['history', 'count'], countHistoryItems).data ?? 0;
  // The values outlive `isVisible`, so that the text does not change while the dialog fades out.
  const [confirmation, setConfirmation] = useState({ isVisible: false, limit: 0, prunedCount: 0 });

  async function saveLimit(limit: number): Promise<void> {
    await writeSettings((database) => updateSettings(database, { historyLimit: limit }));
    await invalidateScope(queryClient, 'history');
  }

  function selectLimit(limit: number): void {
    if (itemCount > limit)
      setConfirmation({ isVisible: true, limit, prunedCount: itemCount - limit });
    else void saveLimit(limit);
  }

  function closeDialog(): void {
    setConfirmation({ ...confirmation, isVisible: false });
  }

  return (
    <>
      <RowGroup title={t('history')} footnote={t('historyFootnote', { count: itemCount })}>
        <ChoiceRow
          label={t('historyLimit')}
          options={HISTORY_LIMITS.map((value) => ({ value, label: t('common:number', { value }) }))}
          value={historyLimit}
          onChange={selectLimit}
        />
      </RowGroup>
      <Dialog
        isVisible={confirmation.isVisible}
        title={t('pruneTitle')}
        body={t('pruneBody', { count: confirmation.prunedCount })}
        confirmLabel={t('pruneConfirm')}
        isDestructive
        onConfirm={() => {
          closeDialog();
          void saveLimit(confirmation.limit);
        }}
        onCancel={closeDialog}
      />
    </>
  );
}
