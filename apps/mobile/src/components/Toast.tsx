import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRequiredContext } from '../services';
import { borderWidths, createStyles, durations, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Entrance } from './Entrance';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

type ShowToast = (toast: Toast) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useShowToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? durations.undoToast : durations.toast,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View style={[styles.frame, { top: top + spacing.sm }]}>
          <Entrance
            key={toast.message}
            role="alert"
            style={[styles.toast, !toast.action && styles.passiveToast]}
          >
            <Icon
              name={toast.isError ? 'warning' : 'check'}
              color={toast.isError ? 'error' : 'success'}
            />
            <AppText style={styles.message}>{toast.message}</AppText>
            {toast.action && (
              <Touchable accessibilityLabel={toast.action.label} onPress={runAction}>
                <AppText variant="button" color="accentText">
                  {toast.action.label}
                </AppText>
              </Touchable>
            )}
          </Entrance>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: sizes.dialog,
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.row,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 ${spacing.sm}px ${spacing.xxl}px -${spacing.sm}px ${colors.backdrop}`,
  },
  passiveToast: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.md },
}));
