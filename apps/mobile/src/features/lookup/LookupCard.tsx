import type { Entry } from '@lutrin/lexicon';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Aside, Button, Headword, IconButton, LinkRow } from '../../components';
import { createStyles, spacing } from '../../theme';
import { FavoriteButton } from '../favorites';
import { TappableText } from './TappableText';

const ETYMOLOGY_LINE_COUNT = 4;

export interface LookupActions {
  onOpenSummary(entry: Entry): void;
  onOpenMap(entry: Entry): void;
  onClose(): void;
}

interface LookupCardProps extends LookupActions {
  entry: Entry;
  /** The selector of the other entries that the word may belong to. */
  children?: ReactNode;
}

export function LookupCard({
  entry,
  onOpenSummary,
  onOpenMap,
  onClose,
  children,
}: LookupCardProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['lookup', 'common']);
  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.titleRow}>
          <Headword text={entry.lemma} variant="cardWord" style={styles.title} />
          <FavoriteButton kind="word" refId={entry.id} label={entry.lemma} />
          <IconButton icon="close" accessibilityLabel={t('common:close')} onPress={onClose} />
        </View>
        <View style={styles.details}>
          <AppText variant="category" color="accentText">
            {entry.category}
          </AppText>
          {entry.ipa && <AppText color="textSecondary">[{entry.ipa}]</AppText>}
          {entry.matchedForm && (
            <AppText color="textSecondary">{t('matchedForm', { form: entry.matchedForm })}</AppText>
          )}
        </View>
      </View>
      {children}
      <View style={styles.body}>
        <TappableText text={entry.definition} />
        {entry.etymology && (
          <Aside title={t('etymology')}>
            <TappableText
              text={entry.etymology}
              variant="excerpt"
              color="textSecondary"
              numberOfLines={ETYMOLOGY_LINE_COUNT}
            />
          </Aside>
        )}
        {entry.geoPlace && <LinkRow icon="map" label={t('map')} onPress={() => onOpenMap(entry)} />}
        <Button label={t('open')} onPress={() => onOpenSummary(entry)} />
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  card: { gap: spacing.sm, paddingBottom: spacing.xl },
  heading: { paddingLeft: spacing.xl, paddingRight: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
  },
  body: { gap: spacing.lg, paddingHorizontal: spacing.xl },
}));
