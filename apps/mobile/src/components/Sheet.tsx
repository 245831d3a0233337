import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../services';
import { createStyles, radii, sizes, spacing } from '../theme';

interface SheetProps {
  accessibilityLabel: string;
  onClose(): void;
  /** Rendered in a portal: navigation hooks do not reach the screen from here. */
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.backdropFrame}>
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        accessible={false}
        style={[props.style, styles.backdrop]}
      />
    </View>
  );
}

// The library's own handle and background announce themselves in English.
function Handle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({ accessibilityLabel, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const { interceptBackButton } = useServices();
  const sheetRef = useRef<BottomSheetModal>(null);
  const isMounted = useRef(false);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();

  useEffect(() => {
    const sheet = sheetRef.current;
    Keyboard.dismiss();
    sheet?.present();
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      sheet?.dismiss();
    };
  }, []);
  useEffect(() => interceptBackButton(onClose), [interceptBackButton, onClose]);

  return (
    <BottomSheetModal
      ref={sheetRef}
      // The library also reports the dismissal that follows an unmount, as on rotation.
      onDismiss={() => isMounted.current && onClose()}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      maxDynamicContentSize={height - insets.top - spacing.xxl}
      backdropComponent={Backdrop}
      backgroundComponent={null}
      handleComponent={Handle}
      style={[styles.sheet, { marginHorizontal: Math.max(0, (width - sizes.readingColumn) / 2) }]}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          accessibilityLabel={accessibilityLabel}
          onAccessibilityEscape={onClose}
          style={{ paddingBottom: insets.bottom }}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdropFrame: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  backdrop: { backgroundColor: colors.backdrop },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: sizes.sheetHandleWidth,
    height: sizes.sheetHandleHeight,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
}));
