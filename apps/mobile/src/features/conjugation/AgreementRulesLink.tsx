import { findArticle, type ResolvedConjugationOptions } from '@lutrin/lexicon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components';
import { useAppNavigation } from '../../navigation';
import { useContentQuery } from '../../services';

function getArticleSlug({ pronominal, auxiliary }: ResolvedConjugationOptions): string {
  if (pronominal) return 'participe-pronominaux';
  return auxiliary === 'être' ? 'participe-etre' : 'participe-avoir';
}

/** Leads to the agreement rule that applies under `options`. */
export function AgreementRulesLink({
  options,
}: {
  options: ResolvedConjugationOptions;
}): ReactNode {
  const { t } = useTranslation('conjugation');
  const navigation = useAppNavigation();
  const slug = getArticleSlug(options);
  const article = useContentQuery(
    ['articleLink', slug],
    (database) => findArticle(database, slug),
    { keepsPreviousData: true },
  ).data;
  return (
    article && (
      <LinkRow
        icon="guides"
        label={t('agreementRules')}
        onPress={() => navigation.push('Article', { articleId: article.id })}
      />
    )
  );
}
