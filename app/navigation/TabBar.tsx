import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { SpringPressable } from '../../components/SpringPressable';
import { ACCENT_FILLS, applyOpacity, RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import type { TabParamList } from './routes';

const TAB_ICONS = {
  Home: 'home',
  Matches: 'football',
  Standings: 'podium',
  Pools: 'trophy',
  Assistant: 'sparkles',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function selectTab(route: Route<string>): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  const barStyle = {
    paddingBottom: insets.bottom,
    backgroundColor: colors.tabBar,
    borderTopColor: colors.outline,
  };

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map((route, index) => {
        const tabName = route.name as keyof TabParamList;
        const label = t(`common.tabs.${tabName}`);
        const icon = TAB_ICONS[tabName];
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <SpringPressable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            <View
              collapsable={false}
              style={[styles.capsule, isSelected && styles.selectedCapsule]}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
            </View>
            <AppText variant="tabLabel" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </AppText>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, alignItems: 'center', gap: SPACING.xxs, paddingVertical: SPACING.sm },
  capsule: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  selectedCapsule: { backgroundColor: applyOpacity(ACCENT_FILLS.primary, 0.18) },
});
