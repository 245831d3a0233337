import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { ActionRow, Column, RowGroup, Screen, StackHeader } from '../../components';
import type { ScreenProps } from '../../navigation';
import { createStyles, spacing } from '../../theme';
import { AccountSection, SyncSection } from '../sync';
import { AppearanceSection } from './AppearanceSection';
import { HistorySection } from './HistorySection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('settings');
  return (
    <Screen>
      <StackHeader title={t('title')} />
      <ScrollView contentContainerStyle={styles.content}>
        <Column>
          <SyncSection />
          <AccountSection />
          <HistorySection />
          <AppearanceSection />
          <RowGroup title={t('about')}>
            <ActionRow
              icon="privacy"
              label={t('privacy.title')}
              hasChevron
              onPress={() => navigation.push('Privacy')}
            />
            <ActionRow
              icon="info"
              label={t('sources')}
              hasChevron
              onPress={() => navigation.push('Sources')}
            />
          </RowGroup>
        </Column>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStyles(() => ({ content: { paddingBottom: spacing.xxl } }));
