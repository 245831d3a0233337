import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { AppText, Screen, StateView } from '../components';
import { NewerSchemaError } from '../database';
import { InsufficientSpaceError } from '../services';
import { createStyles, spacing, useTheme } from '../theme';
import type { LaunchState } from './useLaunch';

const BYTES_PER_MEGABYTE = 1_000_000;

export function LaunchScreen({
  state,
  onRetry,
}: {
  state: LaunchState;
  onRetry(): void;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation(['launch', 'common']);
  const action = { label: t('common:retry'), onPress: onRetry };
  return (
    <Screen>
      {state.status === 'installing' && (
        <StateView icon="book" title={t('appName')} body={t('installingBody')}>
          <View style={styles.progress}>
            <ActivityIndicator color={colors.accent} accessibilityLabel={t('installing')} />
            <AppText variant="sectionLabel" color="accentText" isCentered>
              {t('installing')}
            </AppText>
          </View>
        </StateView>
      )}
      {state.status === 'failed' &&
        (state.error instanceof InsufficientSpaceError ? (
          <StateView
            icon="storage"
            title={t('diskFullTitle')}
            body={t('diskFullBody', {
              megabyteCount: Math.ceil(state.error.missingByteCount / BYTES_PER_MEGABYTE),
            })}
            action={action}
          />
        ) : state.error instanceof NewerSchemaError ? (
          <StateView icon="info" title={t('newerDataTitle')} body={t('newerDataBody')} />
        ) : (
          <StateView
            icon="warning"
            title={t('failedTitle')}
            body={t('failedBody')}
            action={action}
          />
        ))}
    </Screen>
  );
}

const useStyles = createStyles(() => ({ progress: { gap: spacing.md, marginTop: spacing.xxl } }));
