import { tokenizeText, type TextRange, type Token } from '@lutrin/lexicon';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Text, type StyleProp, type TextStyle } from 'react-native';
import { AppText, type AppTextProps } from '../../components';
import { createStyles, fonts } from '../../theme';
import { useOpenLookup, type LookupTarget } from './lookupContext';

interface TappableSpanProps {
  target: LookupTarget;
  style?: StyleProp<TextStyle>;
  children: ReactNode;
}

/** A run of text, nested in a `Text`, that opens the sidebar and stays marked while it is open. */
export function TappableSpan({ target, style, children }: TappableSpanProps): ReactElement {
  const styles = useStyles();
  const openLookup = useOpenLookup();
  const [activeTarget, setActiveTarget] = useState<string | null>(null);
  // Lists recycle their rows, so the mark belongs to a target and not to this instance.
  const targetKey = 'token' in target ? target.token : String(target.entryId);

  function handlePress(): void {
    openLookup(target, () => setActiveTarget(null));
    setActiveTarget(targetKey);
  }

  // Without a role each span would be a link, and a screen reader would stop at every word.
  return (
    <Text
      role="none"
      onPress={handlePress}
      style={[style, activeTarget === targetKey && styles.active]}
    >
      {children}
    </Text>
  );
}

interface TappableWordsProps {
  text: string;
  highlight?: TextRange | null;
  italics?: TextRange[];
}

function overlapsRange({ start, text }: Token, [rangeStart, rangeEnd]: TextRange): boolean {
  return start < rangeEnd && start + text.length > rangeStart;
}

/** The spans of `text`, to nest in a `Text`. Each word opens the sidebar. */
export function TappableWords({ text, highlight, italics = [] }: TappableWordsProps): ReactNode {
  const styles = useStyles();
  return tokenizeText(text).map((token, index) => {
    if (!token.isWord) return token.text;
    const style = [
      italics.some((range) => overlapsRange(token, range)) && styles.italic,
      highlight && overlapsRange(token, highlight) && styles.highlight,
    ];
    return (
      <TappableSpan key={index} target={{ token: token.text }} style={style}>
        {token.text}
      </TappableSpan>
    );
  });
}

type TappableTextProps = TappableWordsProps & Omit<AppTextProps, 'children'>;

export function TappableText({
  text,
  highlight,
  italics,
  variant = 'reading',
  ...textProps
}: TappableTextProps): ReactElement {
  return (
    <AppText variant={variant} {...textProps}>
      <TappableWords text={text} highlight={highlight} italics={italics} />
    </AppText>
  );
}

const useStyles = createStyles(({ colors }) => ({
  italic: { fontFamily: fonts.serifItalic },
  highlight: { fontFamily: fonts.serifBoldItalic, color: colors.accentText },
  active: { backgroundColor: colors.accentHighlight },
}));
