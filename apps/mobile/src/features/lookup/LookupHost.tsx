import { useIsFocused } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Sheet } from '../../components';
import { useAppNavigation } from '../../navigation';
import { borderWidths, createStyles, sizes, spacing, useLayout } from '../../theme';
import { LookupContent } from './LookupContent';
import { LookupContext, type LookupTarget, type OpenLookup } from './lookupContext';

/** Gives a screen its lookup sidebar: a panel on a tablet in landscape, a sheet elsewhere. */
export function LookupHost({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('lookup');
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const { isSplit } = useLayout();
  const { top, right } = useSafeAreaInsets();
  const [target, setTarget] = useState<LookupTarget | null>(null);
  const endCallback = useRef<(() => void) | undefined>(undefined);

  const openLookup = useCallback((nextTarget: LookupTarget | null, onEnd?: () => void) => {
    endCallback.current?.();
    endCallback.current = onEnd;
    setTarget(nextTarget);
  }, []) satisfies OpenLookup;
  const closeLookup = useCallback(() => openLookup(null), [openLookup]);

  const content = target && (
    <LookupContext value={openLookup}>
      <LookupContent
        target={target}
        onClose={closeLookup}
        onOpenSummary={({ id, matchedForm }) => {
          closeLookup();
          navigation.push('Summary', { entryId: id, matchedForm: matchedForm ?? undefined });
        }}
        onOpenMap={({ id }) => {
          closeLookup();
          navigation.push('Map', { entryId: id });
        }}
      />
    </LookupContext>
  );

  return (
    <View style={styles.root}>
      <View style={styles.screen}>
        <LookupContext value={openLookup}>{children}</LookupContext>
      </View>
      {content && isSplit && (
        <View role="complementary" accessibilityLabel={t('title')} style={styles.panel}>
          <ScrollView contentContainerStyle={{ paddingTop: top + spacing.md, paddingRight: right }}>
            {content}
          </ScrollView>
        </View>
      )}
      {content && !isSplit && isFocused && (
        <Sheet accessibilityLabel={t('title')} onClose={closeLookup}>
          {content}
        </Sheet>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  root: { flex: 1, flexDirection: 'row' },
  screen: { flex: 1 },
  panel: {
    width: sizes.sidePanel,
    borderLeftWidth: borderWidths.thin,
    borderLeftColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
