import type { ReactElement } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { useMeasuredWidth } from '../hooks';
import { MAX_TEXT_SCALES, useTheme } from '../theme';
import { AppText } from './AppText';
import { getHeadwordScale } from './headwordScale';

interface HeadwordProps {
  text: string;
  variant?: 'headword' | 'cardWord';
  isCentered?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A large word that shrinks to fit its container, so that it never breaks in the middle. */
export function Headword({
  text,
  variant = 'headword',
  isCentered,
  style,
}: HeadwordProps): ReactElement {
  const { fontSize, lineHeight } = useTheme().typography[variant];
  const systemScale = Math.min(
    useWindowDimensions().fontScale,
    MAX_TEXT_SCALES[variant] ?? Infinity,
  );
  const [width, handleLayout] = useMeasuredWidth();
  const scale = getHeadwordScale(text, fontSize * systemScale, width);
  return (
    <View style={style} onLayout={handleLayout}>
      <AppText
        variant={variant}
        role="heading"
        isCentered={isCentered}
        style={{ fontSize: fontSize * scale, lineHeight: lineHeight * scale }}
      >
        {text}
      </AppText>
    </View>
  );
}
