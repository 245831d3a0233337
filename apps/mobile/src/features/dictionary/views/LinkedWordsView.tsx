import type { LinkedWord } from '@lutrin/lexicon';
import chunk from 'lodash/chunk';
import { Fragment, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import { AppText } from '../../../components';
import { createStyles, spacing } from '../../../theme';
import { TappableSpan, TappableText } from '../../lookup';
import { createGroupRows, PageList } from './PageList';
import type { ViewProps } from './viewProps';

/** A longer group is split into paragraphs, so that the list can virtualize it. */
const PARAGRAPH_WORD_COUNT = 48;

/** Synonyms or antonyms, under the sense that they belong to. */
export function SenseWordsView({ page }: ViewProps<'synonyms' | 'antonyms'>): ReactElement {
  const rows = page.groups.flatMap(({ heading, items }, groupIndex) => [
    <SenseHeading key={groupIndex} number={groupIndex + 1} heading={heading} />,
    ...chunk(items, PARAGRAPH_WORD_COUNT).map((words, index) => (
      <WordParagraph key={`${groupIndex}-${index}`} words={words} isIndented={heading !== null} />
    )),
  ]);
  return <PageList rows={rows} sources={page.sources} />;
}

export function AnalogiesView({ page }: ViewProps<'analogies'>): ReactElement {
  const groups = page.groups.map(({ heading, items }) => ({
    heading,
    items: chunk(items, PARAGRAPH_WORD_COUNT),
  }));
  const rows = createGroupRows(groups, (words, key) => <WordParagraph key={key} words={words} />);
  return <PageList rows={rows} sources={page.sources} />;
}

function SenseHeading({
  number,
  heading,
}: {
  number: number;
  heading: string | null;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      {heading && (
        <>
          <AppText variant="number" color="accentText" style={styles.number}>
            {number}
          </AppText>
          <TappableText
            text={heading}
            variant="example"
            color="accentText"
            role="heading"
            aria-level={2}
            style={styles.headingText}
          />
        </>
      )}
    </View>
  );
}

function WordParagraph({
  words,
  isIndented,
}: {
  words: LinkedWord[];
  isIndented?: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <AppText variant="reading" style={[styles.paragraph, isIndented && styles.indented]}>
      {words.map(({ id, text, label }, index) => (
        <Fragment key={index}>
          <TappableSpan target={{ entryId: id }}>{text}</TappableSpan>
          {label && <Text style={styles.label}>{`\u00a0${label}`}</Text>}
          {index < words.length - 1 && <Text style={styles.separator}>{'\u00a0· '}</Text>}
        </Fragment>
      ))}
    </AppText>
  );
}

const useStyles = createStyles(({ colors, typography }) => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.xs,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xxs,
  },
  number: { minWidth: spacing.xl },
  headingText: { flex: 1 },
  paragraph: { lineHeight: typography.reading.lineHeight + spacing.xs, paddingBottom: spacing.xs },
  indented: { paddingLeft: spacing.xxl },
  label: {
    fontFamily: typography.footnote.fontFamily,
    fontSize: typography.footnote.fontSize,
    color: colors.textTertiary,
  },
  separator: { color: colors.accentText },
}));
