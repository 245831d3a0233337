import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText, Icon, IconButton, type IconName } from '../../components';
import { useCurrentTime } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import { createStyles, spacing, type ColorName } from '../../theme';
import { getSyncStatus, selectSyncState, type SyncStatus } from './syncSlice';
import { formatStatusLine } from './syncText';

const STATUS_ICONS: Record<SyncStatus['name'], { name: IconName; color: ColorName }> = {
  off: { name: 'cloudOff', color: 'textTertiary' },
  idle: { name: 'cloudCheck', color: 'success' },
  syncing: { name: 'sync', color: 'accentText' },
  offline: { name: 'offline', color: 'accentText' },
  unavailable: { name: 'cloudAlert', color: 'error' },
};

function useStatusLine(): { icon: ReactElement; text: string } {
  const { t } = useTranslation('sync');
  const state = useSelector(selectSyncState);
  const now = useCurrentTime();
  const { name } = getSyncStatus(state);
  const icon = <Icon {...STATUS_ICONS[name === 'idle' && !state.lastSyncAt ? 'syncing' : name]} />;
  return { icon, text: formatStatusLine(t, state, Math.max(now, state.lastSyncAt ?? now)) };
}

export function SyncStatusLine(): ReactElement {
  const styles = useStyles();
  const { icon, text } = useStatusLine();
  return (
    <View role="status" aria-live="polite" style={styles.line}>
      {icon}
      <AppText color="textSecondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

/** The status as a round button that opens the settings. Nothing while sync is switched off. */
export function SyncStatusButton(): ReactElement | null {
  const navigation = useAppNavigation();
  const { isEnabled } = useSelector(selectSyncState);
  const { icon, text } = useStatusLine();
  if (!isEnabled) return null;
  return (
    <IconButton icon={icon} accessibilityLabel={text} onPress={() => navigation.push('Settings')} />
  );
}

const useStyles = createStyles(() => ({
  line: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
}));
