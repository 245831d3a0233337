import type { DictionaryName } from '@lutrin/lexicon';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

/** Each tab has its own stack of these screens, so the tab bar stays visible on all of them. */
export type StackParamList = {
  Search: { query: string } | undefined;
  Guides: undefined;
  Discoveries: undefined;
  Favorites: undefined;
  History: undefined;
  /** `recordedEntryId` is an entry whose view the history already has. */
  Summary: { entryId: number; query?: string; matchedForm?: string; recordedEntryId?: number };
  Dictionary: { entryId: number; dictionary: DictionaryName; matchedForm?: string };
  Encyclopedia: { title: string };
  Map: { entryId: number };
  Sources: undefined;
  Article: { articleId: number };
  GuideIndex: undefined;
  Game: undefined;
  Settings: undefined;
  SignIn: undefined;
  Privacy: undefined;
};

export type TabParamList = {
  DictionariesTab: NavigatorScreenParams<StackParamList> | undefined;
  GuidesTab: NavigatorScreenParams<StackParamList> | undefined;
  DiscoveriesTab: NavigatorScreenParams<StackParamList> | undefined;
  FavoritesTab: NavigatorScreenParams<StackParamList> | undefined;
  HistoryTab: NavigatorScreenParams<StackParamList> | undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type AppNavigation = NativeStackNavigationProp<StackParamList & TabParamList>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Shows the Search screen with `query` in its field, from any tab. */
export function openSearch(navigation: AppNavigation, query: string): void {
  navigation.navigate('DictionariesTab', { screen: 'Search', params: { query }, pop: true });
}
