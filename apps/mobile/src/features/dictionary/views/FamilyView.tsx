import type { FamilyMember } from '@lutrin/lexicon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Touchable } from '../../../components';
import { borderWidths, createStyles, fonts, radii, spacing } from '../../../theme';
import { useOpenLookup } from '../../lookup';
import { createConnectors, type Connector } from './familyConnectors';
import { PageList } from './PageList';
import type { ViewProps } from './viewProps';

export function FamilyView({ page, entry }: ViewProps<'family'>): ReactElement {
  const connectors = createConnectors(page.members.map((member) => member.depth));
  const rows = page.members.map((member, index) => (
    <MemberRow
      key={member.id}
      member={member}
      connectors={connectors[index] ?? []}
      isCurrent={member.id === entry.id}
    />
  ));
  return <PageList rows={rows} sources={page.sources} />;
}

interface MemberRowProps {
  member: FamilyMember;
  connectors: Connector[];
  isCurrent: boolean;
}

function MemberRow({
  member: { id, lemma, category, depth },
  connectors,
  isCurrent,
}: MemberRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('dictionary');
  const openLookup = useOpenLookup();
  return (
    <Touchable
      accessibilityLabel={[lemma, category, isCurrent && t('currentWord')]
        .filter(Boolean)
        .join(', ')}
      onPress={() => openLookup({ entryId: id })}
      style={[styles.row, depth === 0 && styles.rootRow]}
    >
      {connectors.map((connector, level) => (
        <View key={level} style={styles.gutter}>
          {(connector === 'pass' || connector === 'branch') && <View style={styles.trunk} />}
          {(connector === 'branch' || connector === 'last') && <View style={styles.elbow} />}
        </View>
      ))}
      <View style={[styles.word, isCurrent && styles.currentWord]}>
        <AppText
          variant={depth === 0 ? 'heading' : 'reading'}
          style={[styles.text, isCurrent && styles.currentText]}
        >
          {lemma}
        </AppText>
        <AppText
          variant="category"
          color={isCurrent ? 'textPrimary' : 'accentText'}
          style={styles.text}
        >
          {category}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => {
  const line = {
    position: 'absolute',
    top: 0,
    left: spacing.md,
    borderColor: colors.accent,
    borderLeftWidth: borderWidths.thin,
  } as const;
  return {
    row: { flexDirection: 'row', justifyContent: 'flex-start' },
    rootRow: { marginTop: spacing.md },
    gutter: { width: spacing.xxl },
    trunk: { ...line, bottom: 0 },
    elbow: {
      ...line,
      right: 0,
      height: '50%',
      borderBottomWidth: borderWidths.thin,
      borderBottomLeftRadius: spacing.sm,
    },
    word: {
      flexShrink: 1,
      alignSelf: 'center',
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      columnGap: spacing.sm,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xxs,
      borderRadius: radii.field,
    },
    currentWord: { backgroundColor: colors.accentHighlight },
    text: { flexShrink: 1 },
    currentText: { fontFamily: fonts.serifBold },
  };
});
