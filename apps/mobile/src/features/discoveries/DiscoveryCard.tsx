import type { Discovery, DiscoveryMode } from '@lutrin/lexicon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText, Card, Entrance, Headword, Touchable } from '../../components';
import { borderWidths, createStyles, radii, sizes, spacing, useLayout } from '../../theme';
import { FavoriteButton } from '../favorites';
import { TappableText, useOpenLookup } from '../lookup';

export function DiscoveryCard({
  discovery,
  mode,
}: {
  discovery: Discovery;
  mode: DiscoveryMode;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('discoveries');
  const { isShort } = useLayout();
  const openLookup = useOpenLookup();
  const { id, lemma, category, ipa, definition, example } = discovery;
  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <AppText variant="sectionLabel" color="accentText" style={styles.tag}>
          {t(`tags.${mode}`)}
        </AppText>
        <FavoriteButton kind="word" refId={id} label={lemma} />
      </View>
      <ScrollView nestedScrollEnabled contentContainerStyle={styles.scrollContent}>
        <Entrance style={styles.body}>
          <Touchable
            accessibilityLabel={t('showDefinition', { lemma })}
            onPress={() => openLookup({ entryId: id })}
          >
            <Headword text={lemma} variant={isShort ? 'cardWord' : 'headword'} isCentered />
            <View style={styles.details}>
              <AppText variant="category" color="accentText">
                {category}
              </AppText>
              {ipa && <AppText color="textSecondary">[{ipa}]</AppText>}
            </View>
          </Touchable>
          {!isShort && <View style={styles.rule} />}
          {example ? (
            <TappableText
              text={example.text}
              highlight={example.highlight}
              variant="example"
              color="textSecondary"
              isCentered
            />
          ) : (
            <TappableText text={definition} color="textSecondary" isCentered />
          )}
          {example?.author && (
            <AppText variant="footnote" color="textTertiary" isCentered>
              {example.author}
            </AppText>
          )}
        </Entrance>
      </ScrollView>
      {!isShort && (
        <AppText variant="footnote" color="textTertiary" isCentered style={styles.hint}>
          {t('tapHint')}
        </AppText>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flex: 1, padding: 0, paddingBottom: spacing.md, borderRadius: radii.card },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
  },
  tag: { flex: 1 },
  scrollContent: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xl },
  body: { gap: spacing.sm, paddingBottom: spacing.sm },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
  rule: {
    alignSelf: 'center',
    width: sizes.roundButton,
    height: borderWidths.ring,
    marginVertical: spacing.sm,
    backgroundColor: colors.accent,
  },
  hint: { paddingTop: spacing.xs, paddingHorizontal: spacing.xl },
}));
