import { listSources, type Source } from '@lutrin/lexicon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import {
  AppText,
  Card,
  Column,
  LinkRow,
  QueryView,
  RowsSkeleton,
  Screen,
  StackHeader,
  useOpenExternalUrl,
} from '../../components';
import { useContentQuery } from '../../services';
import { createStyles, spacing } from '../../theme';

export function SourcesScreen(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('dictionary');
  const query = useContentQuery(['sources'], listSources);
  return (
    <Screen>
      <StackHeader title={t('sourcesTitle')} />
      <QueryView query={query} skeleton={<RowsSkeleton lineCount={3} />}>
        {(sources) => (
          <ScrollView>
            <Column style={styles.list}>
              <AppText color="textSecondary">{t('sourcesIntro')}</AppText>
              {sources.map((source) => (
                <SourceCard key={source.name} source={source} />
              ))}
            </Column>
          </ScrollView>
        )}
      </QueryView>
    </Screen>
  );
}

function SourceCard({
  source: { title, description, credit, license, url },
}: {
  source: Source;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('dictionary');
  const openExternalUrl = useOpenExternalUrl();
  return (
    <Card style={[styles.card, url !== null && styles.linkedCard]}>
      <AppText variant="heading" role="heading" aria-level={2}>
        {title}
      </AppText>
      <AppText variant="excerpt">{description}</AppText>
      <AppText variant="footnote" color="textSecondary">
        {credit}
      </AppText>
      <AppText variant="tag" color="accentText">
        {license}
      </AppText>
      {url && (
        <LinkRow icon="external" label={t('sourceLink')} onPress={() => openExternalUrl(url)} />
      )}
    </Card>
  );
}

const useStyles = createStyles(() => ({
  list: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xxl },
  card: { gap: spacing.xs },
  linkedCard: { paddingBottom: spacing.xs },
}));
