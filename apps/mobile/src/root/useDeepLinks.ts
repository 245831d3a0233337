import { findArticle, getEntry, lookupToken } from '@lutrin/lexicon';
import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../components';
import { parseLink, type LinkTarget, type TabParamList } from '../navigation';
import { useContentDatabase, useServices } from '../services';

/** Opens `lutrin://` links above their tab's first screen, so that the back button leads there. */
export function useDeepLinks(
  navigation: NavigationContainerRefWithCurrent<TabParamList>,
  isReady: boolean,
): void {
  const { t } = useTranslation('launch');
  const { subscribeToLinks } = useServices();
  const database = useContentDatabase();
  const showToast = useShowToast();

  useEffect(() => {
    if (!isReady) return;

    async function openWord(word: string, entryId?: number): Promise<void> {
      const linkedEntry = entryId === undefined ? null : await getEntry(database, entryId);
      const entry = linkedEntry ?? (await lookupToken(database, word)).results[0];
      if (entry) {
        const params = {
          entryId: entry.id,
          query: word,
          matchedForm: entry.matchedForm ?? undefined,
        };
        navigation.navigate('DictionariesTab', { screen: 'Summary', params, initial: false });
      } else {
        navigation.navigate('DictionariesTab', {
          screen: 'Search',
          params: { query: word },
          pop: true,
        });
        showToast({ message: t('unknownWord'), isError: true });
      }
    }

    function reportUnknownLink(): void {
      showToast({ message: t('unknownLink'), isError: true });
    }

    async function openArticle(slug: string): Promise<void> {
      const article = await findArticle(database, slug);
      if (!article) return reportUnknownLink();
      navigation.navigate('GuidesTab', {
        screen: 'Article',
        params: { articleId: article.id },
        initial: false,
      });
    }

    async function openTarget(target: LinkTarget): Promise<void> {
      if (target.kind === 'word') await openWord(target.word, target.entryId);
      else if (target.kind === 'article') await openArticle(target.slug);
      else reportUnknownLink();
    }

    return subscribeToLinks((url) => {
      const target = parseLink(url);
      if (target) openTarget(target).catch(reportUnknownLink);
    });
  }, [database, isReady, navigation, showToast, subscribeToLinks, t]);
}
