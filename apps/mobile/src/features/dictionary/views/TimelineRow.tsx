import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { AppText } from '../../../components';
import { borderWidths, createStyles, sizes, spacing, useLayout, useTheme } from '../../../theme';

interface TimelineRowProps {
  period: string;
  form: string | null;
  isFirst?: boolean;
  isLast?: boolean;
}

/** One date of the timeline. It runs downwards, so that it fits any width and any text size. */
export function TimelineRow({ period, form, isFirst, isLast }: TimelineRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { hasLargeText } = useLayout();
  const { t } = useTranslation('dictionary');
  const stroke = { stroke: colors.accent, strokeWidth: borderWidths.ring };
  return (
    <View accessible style={styles.row}>
      <AppText
        variant="control"
        color="accentText"
        style={[styles.period, hasLargeText && styles.widePeriod]}
      >
        {period}
      </AppText>
      <View aria-hidden style={styles.axis}>
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Line
            x1="50%"
            x2="50%"
            y1={isFirst ? '50%' : '0%'}
            y2={isLast ? '50%' : '100%'}
            {...stroke}
          />
          <Circle
            cx="50%"
            cy="50%"
            r={isLast ? spacing.sm : spacing.xs + borderWidths.thin}
            fill={isLast ? colors.accent : colors.readingBackground}
            {...stroke}
          />
        </Svg>
      </View>
      <AppText
        variant={form === null ? 'example' : isLast ? 'heading' : 'wordRow'}
        color={form === null ? 'textSecondary' : 'textPrimary'}
        style={styles.form}
      >
        {form ?? t('firstAttestation')}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { minHeight: sizes.header, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  period: { flex: 1, textAlign: 'right' },
  widePeriod: { flex: 2.4 },
  axis: { width: spacing.xxl, alignSelf: 'stretch' },
  form: { flex: 2, paddingVertical: spacing.sm },
}));
