import { DISCOVERY_MODES, type DiscoveryMode } from '@lutrin/lexicon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button, ChipStrip, Column, IconButton, Screen, TabHeader } from '../../components';
import type { ScreenProps } from '../../navigation';
import { createStyles, sizes, spacing, useLayout } from '../../theme';
import { CardStack } from './CardStack';
import { useDeck } from './useDeck';
import { WordOfTheDay } from './WordOfTheDay';

const CARD_HEIGHT_RANGE = { short: 200, min: 300, max: 520 };

export function DiscoveriesScreen({ navigation }: ScreenProps<'Discoveries'>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('discoveries');
  const { isShort, fontScale } = useLayout();
  const [mode, setMode] = useState<DiscoveryMode>('common');
  const deck = useDeck(mode);
  const width = isShort ? 'wideColumn' : 'readingColumn';
  const cardHeights = {
    minHeight: (isShort ? CARD_HEIGHT_RANGE.short : CARD_HEIGHT_RANGE.min) * fontScale,
    maxHeight: CARD_HEIGHT_RANGE.max * fontScale,
  };

  return (
    <Screen>
      {!isShort && <TabHeader title={t('title')} />}
      <Column width={width} style={[styles.strip, isShort && styles.topStrip]}>
        <ChipStrip
          accessibilityLabel={t('modeLabel')}
          options={DISCOVERY_MODES.map((value) => ({ value, label: t(`modes.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
      </Column>
      <ScrollView contentContainerStyle={styles.content}>
        <Column width={width} style={[styles.body, isShort && styles.sideBySide]}>
          <View style={[styles.deck, cardHeights]}>
            <CardStack key={mode} deck={deck} mode={mode} />
          </View>
          <View style={[styles.controls, isShort && styles.sideControls]}>
            <View style={styles.buttons}>
              <IconButton
                icon="undo"
                accessibilityLabel={t('previous')}
                disabled={deck.index === 0}
                onPress={() => deck.moveCard('previous')}
              />
              <Button
                label={t('play')}
                icon="play"
                tone="neutral"
                isPill
                onPress={() => navigation.push('Game')}
                style={styles.button}
              />
              <Button
                label={t('next')}
                isPill
                isDisabled={!deck.current}
                onPress={() => deck.moveCard('next')}
                style={styles.button}
              />
            </View>
            <WordOfTheDay
              isCompact
              onSelect={({ id }) => navigation.push('Summary', { entryId: id })}
            />
          </View>
        </Column>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  strip: { paddingHorizontal: 0 },
  topStrip: { paddingTop: spacing.xs },
  content: { flexGrow: 1 },
  body: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  sideBySide: { flexDirection: 'row' },
  deck: { flex: 1 },
  controls: { gap: spacing.md },
  sideControls: { width: sizes.sidePanel, maxWidth: '50%', justifyContent: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  button: { flexGrow: 1 },
}));
