import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Dialog,
  QueryView,
  Screen,
  StateView,
  TabHeader,
  Touchable,
} from '../../components';
import {
  attachEntries,
  clearHistory,
  listHistoryItems,
  usePagedUserQuery,
  useUserWrite,
} from '../../database';
import { openSearch, useAppNavigation } from '../../navigation';
import { useContentDatabase } from '../../services';
import { createStyles, spacing } from '../../theme';
import { HistoryList } from './HistoryList';

export function HistoryScreen(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('history');
  const navigation = useAppNavigation();
  const contentDatabase = useContentDatabase();
  const writeHistory = useUserWrite('history');
  const [isConfirming, setIsConfirming] = useState(false);
  const { query, loadNextPage } = usePagedUserQuery(['history', 'list'], async (database, range) =>
    attachEntries(contentDatabase, await listHistoryItems(database, range), (item) => item.entryId),
  );

  return (
    <Screen>
      <TabHeader title={t('title')}>
        {!!query.data?.length && (
          <Touchable
            accessibilityLabel={t('clear')}
            onPress={() => setIsConfirming(true)}
            style={styles.clearButton}
          >
            <AppText variant="headerTitle" color="accentText">
              {t('clear')}
            </AppText>
          </Touchable>
        )}
      </TabHeader>
      <QueryView query={query}>
        {(items) =>
          items.length === 0 ? (
            <StateView
              icon="history"
              title={t('emptyTitle')}
              body={t('emptyBody')}
              action={{ label: t('emptyAction'), onPress: () => openSearch(navigation, '') }}
            />
          ) : (
            <HistoryList items={items} onEndReached={loadNextPage} />
          )
        }
      </QueryView>
      <Dialog
        isVisible={isConfirming}
        title={t('clearTitle')}
        body={t('clearBody')}
        confirmLabel={t('clearConfirm')}
        isDestructive
        onConfirm={() => {
          setIsConfirming(false);
          void writeHistory(clearHistory);
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

const useStyles = createStyles(() => ({ clearButton: { paddingHorizontal: spacing.xs } }));
