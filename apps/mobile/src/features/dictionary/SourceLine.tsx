import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Column, Icon, Touchable } from '../../components';
import { useAppNavigation } from '../../navigation';
import { borderWidths, createStyles, spacing } from '../../theme';

export function SourceLine({ sources }: { sources: string[] }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('dictionary');
  const navigation = useAppNavigation();
  const text = t('sourceLine', { count: sources.length, titles: sources.join(', ') });
  return (
    <Column>
      <Touchable
        role="link"
        accessibilityLabel={text}
        accessibilityHint={t('sourcesTitle')}
        onPress={() => navigation.push('Sources')}
        style={styles.line}
      >
        <AppText variant="footnote" color="textTertiary" style={styles.text}>
          {text}
        </AppText>
        <Icon name="next" size="sm" color="textTertiary" />
      </Touchable>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xxl,
    paddingVertical: spacing.sm,
    borderTopWidth: borderWidths.thin,
    borderTopColor: colors.border,
  },
  text: { flex: 1 },
}));
