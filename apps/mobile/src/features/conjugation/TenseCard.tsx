import type { ConjugationLine, ConjugationTense } from '@lutrin/lexicon';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { AppText, Card } from '../../components';
import { createStyles, fonts, spacing } from '../../theme';
import { TappableSpan, TappableWords } from '../lookup';

export function TenseCard({
  tense,
  matchedForm,
}: {
  tense: ConjugationTense;
  matchedForm?: string;
}): ReactElement {
  const styles = useStyles();
  return (
    <Card testID={tense.key} style={styles.card}>
      <AppText variant="control" role="heading" aria-level={3} style={styles.title}>
        {tense.title}
      </AppText>
      {tense.lines.map((line, index) => (
        <Line key={index} line={line} matchedForm={matchedForm} />
      ))}
    </Card>
  );
}

function Line({
  line,
  matchedForm,
}: {
  line: ConjugationLine;
  matchedForm?: string;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('conjugation');
  if (!line) {
    return (
      <AppText variant="example" color="textTertiary">
        {t('missingForm')}
      </AppText>
    );
  }
  return (
    <AppText variant="reading" color="textSecondary">
      {line.map(({ before, stem, ending, after }, index) => {
        const isMatched = stem + ending === matchedForm;
        return (
          <Fragment key={index}>
            {index > 0 && ' / '}
            <TappableWords text={before} />
            <TappableSpan target={{ token: stem + ending }} style={styles.form}>
              <Text
                testID={isMatched ? 'matched-form' : undefined}
                style={isMatched && styles.matchedForm}
              >
                {stem}
                <Text style={styles.ending}>{ending}</Text>
              </Text>
            </TappableSpan>
            <TappableWords text={after} />
          </Fragment>
        );
      })}
    </AppText>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexGrow: 1, paddingVertical: spacing.md },
  title: { marginBottom: spacing.xs },
  form: { color: colors.textPrimary },
  ending: { fontFamily: fonts.serifBold, color: colors.accentText },
  matchedForm: { backgroundColor: colors.accentHighlight, textDecorationLine: 'underline' },
}));
