import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { DictionaryScreen, SourcesScreen } from '../features/dictionary';
import { DiscoveriesScreen } from '../features/discoveries';
import { EncyclopediaScreen } from '../features/encyclopedia';
import { FavoritesScreen } from '../features/favorites';
import { HistoryScreen } from '../features/history';
import { GameScreen } from '../features/game';
import { ArticleScreen, GuideIndexScreen, GuidesScreen } from '../features/guides';
import { LookupHost } from '../features/lookup';
import { MapScreen } from '../features/map';
import { SearchScreen } from '../features/search';
import { PrivacyScreen, SettingsScreen } from '../features/settings';
import { SummaryScreen } from '../features/summary';
import { SignInScreen } from '../features/sync';
import type { StackParamList } from '../navigation';
import { ErrorBoundary } from './ErrorBoundary';

const Stack = createNativeStackNavigator<StackParamList>();

function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return (
    <ErrorBoundary>
      <LookupHost>{children}</LookupHost>
    </ErrorBoundary>
  );
}

export function TabStack({ rootName }: { rootName: keyof StackParamList }): ReactElement {
  return (
    <Stack.Navigator
      initialRouteName={rootName}
      screenLayout={renderScreenLayout}
      // On iOS the back swipe starts from the edge only, since the rest of the width turns pages.
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
    >
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="Summary" component={SummaryScreen} />
      <Stack.Screen name="Dictionary" component={DictionaryScreen} />
      <Stack.Screen name="Encyclopedia" component={EncyclopediaScreen} />
      <Stack.Screen name="Map" component={MapScreen} />
      <Stack.Screen name="Guides" component={GuidesScreen} />
      <Stack.Screen name="GuideIndex" component={GuideIndexScreen} />
      <Stack.Screen name="Article" component={ArticleScreen} />
      <Stack.Screen name="Discoveries" component={DiscoveriesScreen} />
      <Stack.Screen name="Game" component={GameScreen} />
      <Stack.Screen name="Sources" component={SourcesScreen} />
      <Stack.Screen name="Favorites" component={FavoritesScreen} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}
