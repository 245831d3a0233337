import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, spacing, useLayout } from '../theme';
import { Column } from './Column';
import { TabHeader } from './Header';
import { SearchField, type SearchFieldProps } from './SearchField';

interface SearchHeaderProps extends SearchFieldProps {
  title: string;
  /** The header's buttons. */
  children: ReactNode;
}

/** A tab's title above its search field. On a short screen the field takes the title's row. */
export function SearchHeader({ title, children, ...fieldProps }: SearchHeaderProps): ReactElement {
  const styles = useStyles();
  const { isShort } = useLayout();
  return (
    <>
      {!isShort && <TabHeader title={title}>{children}</TabHeader>}
      <Column style={[styles.row, isShort && styles.topRow]}>
        <View style={styles.field}>
          <SearchField {...fieldProps} />
        </View>
        {isShort && children}
      </Column>
    </>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.sm },
  topRow: { paddingTop: spacing.sm },
  field: { flex: 1 },
}));
