import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText, Column, RowGroup, Screen, StackHeader } from '../../components';
import { createStyles, spacing } from '../../theme';

const SERVER_TOPICS = ['address', 'favorites', 'security'] as const;

/** What the server stores about the user, and what never leaves the device. */
export function PrivacyScreen(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('settings', { keyPrefix: 'privacy' });

  function renderTopic(topic: (typeof SERVER_TOPICS)[number] | 'local'): ReactElement {
    return (
      <View key={topic} style={styles.topic}>
        <AppText variant="label">{t(`${topic}.title`)}</AppText>
        <AppText color="textSecondary">{t(`${topic}.body`)}</AppText>
      </View>
    );
  }

  return (
    <Screen>
      <StackHeader title={t('title')} />
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Column>
          <AppText variant="reading">{t('intro')}</AppText>
          <RowGroup title={t('serverTitle')} footnote={t('serverFootnote')}>
            {SERVER_TOPICS.map(renderTopic)}
          </RowGroup>
          <RowGroup title={t('localTitle')}>{renderTopic('local')}</RowGroup>
        </Column>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  content: { paddingTop: spacing.md, paddingBottom: spacing.xxl },
  topic: { gap: spacing.xxs, paddingVertical: spacing.md },
}));
