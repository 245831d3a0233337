import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { ActionRow, AppText, Dialog, Icon, RowGroup, useShowToast } from '../../components';
import { createStyles, sizes, spacing } from '../../theme';
import { useSyncController } from './SyncProvider';
import { selectSyncState } from './syncSlice';
import { formatError } from './syncText';

type AccountAction = 'signOut' | 'deleteAccount';
const ACCOUNT_ACTIONS: AccountAction[] = ['signOut', 'deleteAccount'];

/** The signed-in address, sign-out and account deletion. Nothing without a session. */
export function AccountSection(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('sync');
  const controller = useSyncController();
  const showToast = useShowToast();
  const { email } = useSelector(selectSyncState);
  const [actionToConfirm, setActionToConfirm] = useState<AccountAction | null>(null);
  const { mutate: runAction, isPending } = useMutation({
    mutationFn: (action: AccountAction) => controller[action](),
    onSuccess: (_result, action) => showToast({ message: t(`${action}.done`) }),
    onError: (error) => showToast({ message: formatError(t, error), isError: true }),
  });

  return (
    <>
      {email !== null && (
        <RowGroup title={t('account')}>
          <View style={styles.address}>
            <Icon name="mail" />
            <AppText variant="label" style={styles.text}>
              {email}
            </AppText>
          </View>
          {ACCOUNT_ACTIONS.map((action) => (
            <ActionRow
              key={action}
              icon={action === 'signOut' ? 'signOut' : 'delete'}
              label={t(`${action}.label`)}
              tone={action === 'signOut' ? 'neutral' : 'destructive'}
              isDisabled={isPending}
              onPress={() => setActionToConfirm(action)}
            />
          ))}
        </RowGroup>
      )}
      {ACCOUNT_ACTIONS.map((action) => (
        <Dialog
          key={action}
          isVisible={actionToConfirm === action}
          title={t(`${action}.title`)}
          body={t(`${action}.body`)}
          confirmLabel={t(`${action}.confirm`)}
          isDestructive={action === 'deleteAccount'}
          onConfirm={() => {
            setActionToConfirm(null);
            runAction(action);
          }}
          onCancel={() => setActionToConfirm(null)}
        />
      ))}
    </>
  );
}

const useStyles = createStyles(() => ({
  address: { minHeight: sizes.header, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, minWidth: 0, paddingVertical: spacing.sm },
}));
