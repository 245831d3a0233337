import type { Sense } from '@lutrin/lexicon';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components';
import { createStyles, spacing } from '../../../theme';
import { TappableWords } from '../../lookup';

export function SenseRow({ sense, marker }: { sense: Sense; marker: string }): ReactElement {
  const styles = useStyles();
  const isSubSense = sense.depth > 0;
  return (
    <View style={[styles.row, isSubSense && styles.subSense]}>
      <AppText
        variant="number"
        color={isSubSense ? 'textTertiary' : 'accentText'}
        style={styles.marker}
      >
        {marker}
      </AppText>
      <View style={styles.body}>
        <AppText variant="reading">
          {sense.labels.length > 0 && (
            <AppText
              variant="tag"
              color={sense.isOffensive ? 'error' : 'accentText'}
              style={styles.labels}
            >
              {`${sense.labels.join(' · ')} `}
            </AppText>
          )}
          <TappableWords text={sense.definition} />
        </AppText>
        {sense.examples.map(({ text, highlight, author }) => (
          <AppText key={text} variant="example" color="textSecondary">
            <TappableWords text={text} highlight={highlight} />
            {author && (
              <AppText
                variant="footnote"
                color="textTertiary"
                style={styles.author}
              >{` —\u00a0${author}`}</AppText>
            )}
          </AppText>
        ))}
      </View>
    </View>
  );
}

// A nested span keeps its paragraph's line height, which iOS would otherwise take from the span.
const useStyles = createStyles(({ typography }) => ({
  row: { flexDirection: 'row', gap: spacing.xs, paddingVertical: spacing.sm },
  subSense: { paddingLeft: spacing.xxl, paddingTop: spacing.xxs },
  marker: { minWidth: spacing.xl },
  body: { flex: 1, gap: spacing.xs },
  labels: { lineHeight: typography.reading.lineHeight },
  author: { lineHeight: typography.example.lineHeight },
}));
