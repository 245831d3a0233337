import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { createStyles, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';

interface DialogProps {
  isVisible: boolean;
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function Dialog({
  isVisible,
  title,
  body,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      accessibilityLabel={title}
      onRequestClose={onCancel}
    >
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.content}>
        <Card style={styles.card} onAccessibilityEscape={onCancel}>
          <AppText variant="title" role="heading" isCentered>
            {title}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {body}
          </AppText>
          <View style={styles.actions}>
            <Button
              label={cancelLabel ?? t('cancel')}
              tone="neutral"
              onPress={onCancel}
              style={styles.action}
            />
            <Button
              label={confirmLabel}
              tone={isDestructive ? 'destructive' : 'accent'}
              onPress={onConfirm}
              style={styles.action}
            />
          </View>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  card: {
    width: '100%',
    maxWidth: sizes.dialog,
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.sheet,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.md },
  action: { flexGrow: 1, flexShrink: 1 },
}));
