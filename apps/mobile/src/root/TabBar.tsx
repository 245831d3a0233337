import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable } from '../components';
import type { TabParamList } from '../navigation';
import { borderWidths, createStyles, sizes, spacing, useLayout } from '../theme';
import { TABS } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isShort } = useLayout();
  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View role="tablist" style={styles.row}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const isSelected = index === state.index;
          const color = isSelected ? 'accentText' : 'textTertiary';
          function handlePress(): void {
            // The selected tab's stack receives this event and returns to its first screen.
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!isSelected) navigation.navigate(name);
          }
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              accessibilityLabel={t(`tabs.${name}`)}
              onPress={handlePress}
              style={[styles.tab, isShort && styles.inlineTab]}
            >
              <Icon
                name={TABS[name].icon}
                size="lg"
                color={color}
                fill={isSelected ? 'accentHighlight' : 'transparent'}
              />
              <AppText variant="tabLabel" color={color} numberOfLines={1}>
                {t(`tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    borderTopWidth: borderWidths.thin,
    borderTopColor: colors.border,
    backgroundColor: colors.readingBackground,
  },
  row: { width: '100%', maxWidth: sizes.readingColumn, alignSelf: 'center', flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.sm },
  inlineTab: { flexDirection: 'row', gap: spacing.sm },
}));
