import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  IconButton,
  RowsSkeleton,
  Screen,
  StackHeader,
  StateView,
  useOpenExternalUrl,
} from '../../components';
import { useOnlineLoad } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { useServices } from '../../services';
import { createStyles } from '../../theme';
import { classifyUrl, createArticleUrl } from './articleUrl';

export function EncyclopediaScreen({ route }: ScreenProps<'Encyclopedia'>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['encyclopedia', 'common']);
  const { WebView } = useServices();
  const openExternalUrl = useOpenExternalUrl();
  const { status, isStarted, handleLoad, handleError, retryLoad } = useOnlineLoad();
  const { title } = route.params;
  const url = createArticleUrl(title);

  function handleNavigationRequest(requestedUrl: string): boolean {
    const destination = classifyUrl(requestedUrl);
    if (destination === 'external') openExternalUrl(requestedUrl);
    return destination === 'encyclopedia';
  }

  return (
    <Screen>
      <StackHeader title={t('title')}>
        <IconButton
          icon="external"
          accessibilityLabel={t('openInBrowser')}
          onPress={() => openExternalUrl(url)}
        />
      </StackHeader>
      <View style={styles.body}>
        {isStarted && (
          <WebView
            url={url}
            onNavigationRequest={handleNavigationRequest}
            onLoad={handleLoad}
            onError={handleError}
          />
        )}
        {(status === 'checking' || status === 'loading') && (
          <View style={[StyleSheet.absoluteFill, styles.cover]}>
            <RowsSkeleton lineCount={4} />
          </View>
        )}
        {(status === 'offline' || status === 'failed') && (
          <StateView
            icon="offline"
            title={t('offlineTitle')}
            body={t(status === 'offline' ? 'offlineBody' : 'failedBody', { title })}
            action={{ label: t('common:retry'), onPress: retryLoad }}
          />
        )}
      </View>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  body: { flex: 1 },
  cover: { backgroundColor: colors.background },
}));
