import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components';
import { createStyles, spacing } from '../../theme';

export function StepHeading({ title, body }: { title: string; body: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <AppText variant="title" role="heading" aria-level={2}>
        {title}
      </AppText>
      <AppText color="textSecondary">{body}</AppText>
    </View>
  );
}

const useStyles = createStyles(() => ({ heading: { gap: spacing.xs, marginBottom: spacing.xs } }));
