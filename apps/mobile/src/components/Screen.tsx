import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, useTheme } from '../theme';

interface ScreenProps {
  background?: 'background' | 'readingBackground';
  avoidsKeyboard?: boolean;
  children: ReactNode;
}

/** Keeps content clear of the status bar and the notch. The tab bar covers the bottom inset. */
export function Screen({
  background = 'background',
  avoidsKeyboard = false,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const style = [
    styles.root,
    {
      backgroundColor: colors[background],
      paddingTop: top,
      paddingLeft: left,
      paddingRight: right,
    },
  ];
  // Android is edge to edge, so its window does not shrink for the keyboard either.
  return avoidsKeyboard ? (
    <KeyboardAvoidingView behavior="padding" style={style}>
      {children}
    </KeyboardAvoidingView>
  ) : (
    <View style={style}>{children}</View>
  );
}

const useStyles = createStyles(() => ({ root: { flex: 1 } }));
