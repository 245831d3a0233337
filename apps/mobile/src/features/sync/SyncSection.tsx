import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { ActionRow, IconButton, RowGroup, SwitchRow, useShowToast } from '../../components';
import { useAppNavigation } from '../../navigation';
import { createStyles, sizes, spacing } from '../../theme';
import { useSyncController } from './SyncProvider';
import { selectSyncState } from './syncSlice';
import { SyncStatusLine } from './SyncStatusLine';
import { formatError, formatExplanation } from './syncText';

/** The sync switch, its status line and the explanation of that status. */
export function SyncSection(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('sync');
  const navigation = useAppNavigation();
  const controller = useSyncController();
  const showToast = useShowToast();
  const state = useSelector(selectSyncState);
  const { isConfigured, isEnabled, isSyncing, email } = state;

  function toggleSync(isOn: boolean): void {
    controller
      .setEnabled(isOn)
      .catch((error: unknown) => showToast({ message: formatError(t, error), isError: true }));
  }

  return (
    <RowGroup title={t('title')} footnote={formatExplanation(t, state)}>
      <SwitchRow
        label={t('switch')}
        isOn={isConfigured && isEnabled}
        isDisabled={!isConfigured}
        onToggle={toggleSync}
        style={styles.row}
      />
      <View style={[styles.row, styles.statusRow]}>
        <SyncStatusLine />
        {isEnabled && email !== null && (
          <IconButton
            icon="sync"
            accessibilityLabel={t('syncNow')}
            disabled={isSyncing}
            onPress={() => void controller.requestSync()}
          />
        )}
      </View>
      {isConfigured && email === null && (
        <ActionRow
          icon="signIn"
          label={t('signIn.title')}
          tone="accent"
          hasChevron
          onPress={() => navigation.push('SignIn')}
        />
      )}
    </RowGroup>
  );
}

const useStyles = createStyles(() => ({
  row: { minHeight: sizes.header, paddingVertical: spacing.xs },
  statusRow: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.xs },
}));
