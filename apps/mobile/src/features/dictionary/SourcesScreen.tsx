import { listSources, type Source } from '@lutrin/lexicon';
import groupBy from 'lodash/groupBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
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
              {Object.entries(groupBy(sources, 'title')).map(([title, extracts]) => (
                <SourceCard key={title} title={title} extracts={extracts} />
              ))}
            </Column>
          </ScrollView>
        )}
      </QueryView>
    </Screen>
  );
}

/** Several extracts of one work share its card, each with its own credit and licence. */
function SourceCard({ title, extracts }: { title: string; extracts: Source[] }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={[styles.block, Boolean(extracts.at(-1)?.url) && styles.linkedCard]}>
      <AppText variant="heading" role="heading" aria-level={2}>
        {title}
      </AppText>
      {extracts.map((source) => (
        <SourceDetails key={source.name} source={source} />
      ))}
    </Card>
  );
}

function SourceDetails({
  source: { description, credit, license, url },
}: {
  source: Source;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('dictionary');
  const openExternalUrl = useOpenExternalUrl();
  return (
    <View style={styles.block}>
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
    </View>
  );
}

const useStyles = createStyles(() => ({
  list: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xxl },
  block: { gap: spacing.xs },
  linkedCard: { paddingBottom: spacing.xs },
}));
