import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { borderWidths, createStyles, radii, sizes, spacing, useLayout } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import type { IconName } from './icons';

interface StateViewProps {
  icon: IconName;
  title: string;
  body?: string;
  action?: { label: string; onPress(): void };
  children?: ReactNode;
}

/** An empty or error state that fills its parent and says what to do next. */
export function StateView({ icon, title, body, action, children }: StateViewProps): ReactElement {
  const styles = useStyles();
  const { isShort } = useLayout();
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    >
      {!isShort && (
        <View style={styles.ring}>
          <Icon name={icon} size="xl" color="accentText" />
        </View>
      )}
      <AppText variant="title" role="heading" aria-level={2} isCentered style={styles.text}>
        {title}
      </AppText>
      {body && (
        <AppText color="textSecondary" isCentered style={styles.text}>
          {body}
        </AppText>
      )}
      {children}
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </ScrollView>
  );
}

export function ReadErrorView({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <StateView
      icon="warning"
      title={t('readError.title')}
      body={t('readError.body')}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}

export function NotFoundView(): ReactElement {
  const { t } = useTranslation();
  return <StateView icon="search" title={t('notFound.title')} body={t('notFound.body')} />;
}

const useStyles = createStyles(({ colors }) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
  },
  ring: {
    width: sizes.stateRing,
    height: sizes.stateRing,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    borderWidth: borderWidths.ring,
    borderColor: colors.accent,
    backgroundColor: colors.accentHighlight,
  },
  text: { maxWidth: sizes.dialog },
  action: { marginTop: spacing.lg },
}));
