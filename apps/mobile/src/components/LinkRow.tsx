import type { ReactElement } from 'react';
import { createStyles, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Touchable } from './Touchable';

interface LinkRowProps {
  label: string;
  icon: IconName;
  onPress(): void;
}

export function LinkRow({ label, icon, onPress }: LinkRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="link" accessibilityLabel={label} onPress={onPress} style={styles.row}>
      <Icon name={icon} size="sm" color="accentText" />
      <AppText variant="control" color="accentText" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.sm,
  },
  label: { flexShrink: 1, paddingVertical: spacing.sm },
}));
