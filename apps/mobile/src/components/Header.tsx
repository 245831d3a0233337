import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../navigation';
import { createStyles, sizes, spacing, useLayout } from '../theme';
import { AppText } from './AppText';
import { Column } from './Column';
import { IconButton } from './IconButton';

interface HeaderProps {
  title: string;
  /** Round buttons, at the right. */
  children?: ReactNode;
}

/** The large title of a tab's first screen. */
export function TabHeader({ title, children }: HeaderProps): ReactElement {
  const styles = useStyles();
  const { isShort } = useLayout();
  return (
    <Column style={[styles.tabHeader, !isShort && styles.tallTabHeader]}>
      <AppText
        variant={isShort ? 'title' : 'tabTitle'}
        role="heading"
        numberOfLines={1}
        style={styles.tabTitle}
      >
        {title}
      </AppText>
      <View style={styles.tabActions}>{children}</View>
    </Column>
  );
}

/** The header of a pushed screen. A word as the title is set in the serif, beside the back button. */
export function StackHeader({
  title,
  isWord = false,
  children,
}: HeaderProps & { isWord?: boolean }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sideStyle = [styles.side, !isWord && styles.balancedSide];
  return (
    <View style={styles.stackHeader}>
      <View style={sideStyle}>
        <IconButton
          icon="back"
          accessibilityLabel={t('back')}
          onPress={() => navigation.goBack()}
        />
      </View>
      {title !== '' && (
        <AppText
          variant={isWord ? 'title' : 'headerTitle'}
          role="heading"
          numberOfLines={1}
          style={isWord ? styles.word : styles.stackTitle}
        >
          {title}
        </AppText>
      )}
      <View style={[sideStyle, styles.trailingSide]}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  tabHeader: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.header },
  tallTabHeader: { marginTop: spacing.md, marginBottom: spacing.sm },
  tabTitle: { flex: 1 },
  tabActions: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.xs },
  stackHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.header,
    paddingHorizontal: spacing.md,
  },
  side: { flexDirection: 'row', alignItems: 'center' },
  balancedSide: { flexGrow: 1, flexBasis: 0, minWidth: sizes.touchTarget },
  trailingSide: { justifyContent: 'flex-end', marginLeft: 'auto' },
  stackTitle: { flexShrink: 1 },
  word: { flex: 1 },
}));
