import type { EntryRow } from '@lutrin/lexicon';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useDispatch } from 'react-redux';
import { Column, SectionLabel, WordRow } from '../../components';
import { createStyles, spacing } from '../../theme';
import { setQuery } from './searchSlice';

const TIP_NAMES = ['inflection', 'sound', 'wildcard', 'meaning'] as const;

interface SearchHomeProps {
  onSelect(row: EntryRow): void;
}

/** What the empty search field shows. */
export const SearchHome = memo(function SearchHome({ onSelect }: SearchHomeProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('search');
  const dispatch = useDispatch();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      <Column>
        <SectionLabel title={t('tipsTitle')} />
        {TIP_NAMES.map((name) => (
          <WordRow
            key={name}
            title={t(`tips.${name}.query`)}
            description={t(`tips.${name}.description`)}
            onPress={() => dispatch(setQuery(t(`tips.${name}.query`)))}
          />
        ))}
      </Column>
    </ScrollView>
  );
});

const useStyles = createStyles(() => ({ content: { paddingBottom: spacing.xxl } }));
