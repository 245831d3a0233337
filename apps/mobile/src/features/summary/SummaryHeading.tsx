import type { Entry } from '@lutrin/lexicon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Column, Headword, Icon, IconButton, useShowToast } from '../../components';
import { useServices } from '../../services';
import { createStyles, spacing, useLayout } from '../../theme';

export function SummaryHeading({ entry }: { entry: Entry }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('summary');
  const { speakText } = useServices();
  const showToast = useShowToast();
  const { isShort } = useLayout();

  function speakLemma(): void {
    speakText(entry.lemma).catch(() => showToast({ message: t('speechFailed'), isError: true }));
  }

  return (
    <Column width="wideColumn">
      <Headword text={entry.lemma} variant={isShort ? 'cardWord' : 'headword'} />
      <View style={styles.details}>
        <AppText variant="example" color="accentText" style={styles.text}>
          {entry.category}
        </AppText>
        <View style={styles.pronunciation}>
          {entry.ipa && (
            <AppText variant="input" color="textSecondary" style={styles.text}>
              [{entry.ipa}]
            </AppText>
          )}
          <IconButton
            icon={<Icon name="speak" color="accentText" />}
            accessibilityLabel={t('speak')}
            onPress={speakLemma}
          />
        </View>
      </View>
    </Column>
  );
}

const useStyles = createStyles(() => ({
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  pronunciation: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1, minWidth: 0 },
}));
