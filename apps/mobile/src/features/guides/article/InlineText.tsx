import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Text } from 'react-native';
import type { HtmlNode } from 'react-native-htmlview';
import { AppText, type AppTextProps } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { createStyles, fonts } from '../../../theme';
import { TappableSpan } from '../../lookup';
import { createStyledTokens, type Run, type StyledToken } from './inlineRuns';

interface InlineTextProps extends Omit<AppTextProps, 'children'> {
  nodes?: HtmlNode[];
}

/** A block of an article. A link opens its article, and any other word opens the sidebar. */
export function InlineText({
  nodes = [],
  variant = 'reading',
  ...textProps
}: InlineTextProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();

  function renderRun(
    { text, isBold, isItalic, isLiteral, articleId }: Run,
    index: number,
  ): ReactNode {
    const style = [
      isBold && styles.bold,
      isItalic && (isBold ? styles.boldItalic : styles.italic),
      isLiteral && styles.literal,
    ];
    if (articleId !== undefined) {
      return (
        <Text
          key={index}
          role="none"
          style={[style, styles.link]}
          onPress={() => navigation.push('Article', { articleId })}
        >
          {text}
        </Text>
      );
    }
    return style.some(Boolean) ? (
      <Text key={index} style={style}>
        {text}
      </Text>
    ) : (
      text
    );
  }

  function renderToken({ text, isWord, runs }: StyledToken, index: number): ReactElement {
    return isWord ? (
      <TappableSpan key={index} target={{ token: text }}>
        {runs.map(renderRun)}
      </TappableSpan>
    ) : (
      <Fragment key={index}>{runs.map(renderRun)}</Fragment>
    );
  }

  return (
    <AppText variant={variant} {...textProps}>
      {createStyledTokens(nodes).map(renderToken)}
    </AppText>
  );
}

const useStyles = createStyles(({ colors, typography }) => ({
  bold: { fontFamily: fonts.serifBold },
  italic: { fontFamily: fonts.serifItalic },
  boldItalic: { fontFamily: fonts.serifBoldItalic },
  literal: {
    fontFamily: fonts.mono,
    fontSize: typography.body.fontSize,
    backgroundColor: colors.surfaceMuted,
  },
  link: { color: colors.accentText, textDecorationLine: 'underline' },
}));
