import type { IconName } from '../components';
import type { StackParamList, TabParamList } from '../navigation';

export const TABS: Record<keyof TabParamList, { rootName: keyof StackParamList; icon: IconName }> =
  {
    DictionariesTab: { rootName: 'Search', icon: 'book' },
    GuidesTab: { rootName: 'Guides', icon: 'guides' },
    DiscoveriesTab: { rootName: 'Discoveries', icon: 'discoveries' },
    FavoritesTab: { rootName: 'Favorites', icon: 'star' },
    HistoryTab: { rootName: 'History', icon: 'history' },
  };

export const TAB_NAMES = Object.keys(TABS) as (keyof TabParamList)[];
