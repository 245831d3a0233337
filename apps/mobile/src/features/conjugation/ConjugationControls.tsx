import {
  getAvailableControls,
  type ConjugationOptions,
  type ResolvedConjugationOptions,
  type VerbProfile,
} from '@lutrin/lexicon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, Icon, SegmentedControl, SwitchRow, Touchable } from '../../components';
import { createStyles, spacing } from '../../theme';

const MIN_CONTROL_WIDTH = 260;
const SWITCH_NAMES = ['pronominal', 'negative', 'interrogative', 'hasPrecedingObject'] as const;

interface ConjugationControlsProps {
  profile: VerbProfile;
  options: ResolvedConjugationOptions;
  onChange(change: Partial<ConjugationOptions>): void;
}

export function ConjugationControls({
  profile,
  options,
  onChange,
}: ConjugationControlsProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('conjugation');
  const [isExpanded, setIsExpanded] = useState(false);
  const controls = getAvailableControls(profile, options);
  const switchNames = SWITCH_NAMES.filter((name) => {
    if (name === 'pronominal') return controls.pronominal !== 'hidden';
    return name !== 'hasPrecedingObject' || controls.hasPrecedingObject;
  });
  const activeLabels = [
    ...(controls.agreement ? [`${t(options.gender)} ${t(options.number).toLowerCase()}`] : []),
    ...(controls.auxiliary ? [options.auxiliary] : []),
    ...switchNames.filter((name) => options[name]).map((name) => t(`short.${name}`)),
  ];

  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityLabel={t('controlsLabel')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Icon name="controls" color="accentText" />
        <AppText variant="control">{t('controls')}</AppText>
        <AppText
          variant="footnote"
          color="textSecondary"
          numberOfLines={1}
          style={styles.activeOptions}
        >
          {activeLabels.join(', ')}
        </AppText>
        <Icon name={isExpanded ? 'collapse' : 'expand'} />
      </Touchable>
      {isExpanded && (
        <View style={styles.controls}>
          {controls.agreement && (
            <>
              <SegmentedControl
                accessibilityLabel={t('gender')}
                options={(['masculine', 'feminine'] as const).map((value) => ({
                  value,
                  label: t(value),
                }))}
                value={options.gender}
                onChange={(gender) => onChange({ gender })}
                style={styles.control}
              />
              <SegmentedControl
                accessibilityLabel={t('number')}
                options={(['singular', 'plural'] as const).map((value) => ({
                  value,
                  label: t(value),
                }))}
                value={options.number}
                onChange={(number) => onChange({ number })}
                style={styles.control}
              />
            </>
          )}
          {controls.auxiliary && (
            <SegmentedControl
              accessibilityLabel={t('auxiliary')}
              options={profile.auxiliaries.map((value) => ({
                value,
                label: t('withAuxiliary', { auxiliary: value }),
              }))}
              value={options.auxiliary}
              onChange={(auxiliary) => onChange({ auxiliary })}
              style={styles.control}
            />
          )}
          {switchNames.map((name) => (
            <SwitchRow
              key={name}
              label={t(name)}
              isOn={options[name]}
              isDisabled={name === 'pronominal' && controls.pronominal === 'locked'}
              onToggle={(isOn) => onChange({ [name]: isOn })}
              style={styles.control}
            />
          ))}
        </View>
      )}
      {controls.agreement && options.number === 'singular' && (
        <AppText variant="footnote" color="textSecondary" style={styles.note}>
          {t('singularNote')}
        </AppText>
      )}
    </Card>
  );
}

const useStyles = createStyles(() => ({
  card: { paddingVertical: spacing.xxs },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  activeOptions: { flex: 1, textAlign: 'right' },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xxl,
    paddingBottom: spacing.xs,
  },
  control: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_CONTROL_WIDTH },
  note: { paddingBottom: spacing.md },
}));
