import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles } from '../theme';
import { AppText } from './AppText';

export interface Option<Value> {
  value: Value;
  label: string;
  count?: number;
}

/** The text of a chip or a segment, whose selected fill is gold. */
export function OptionLabel({
  option,
  isSelected,
}: {
  option: Option<unknown>;
  isSelected: boolean;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const color = isSelected ? 'textOnAccent' : 'textSecondary';
  return (
    <>
      <AppText variant="control" color={color} isCentered style={styles.label}>
        {option.label}
      </AppText>
      {option.count !== undefined && (
        <AppText variant="count" color={color}>
          {t('number', { value: option.count })}
        </AppText>
      )}
    </>
  );
}

const useStyles = createStyles(() => ({ label: { flexShrink: 1 } }));
