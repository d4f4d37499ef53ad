import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { AppPressable } from '../components/common/AppPressable';
import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { SPACING, TAB_RAIL_WIDTH } from '../constants/theme';
import { useServices } from '../context/ServicesContext';
import { useTheme } from '../context/ThemeContext';
import { useLayout } from '../hooks/useLayout';
import type { TabParams } from '../types/navigation';

const TAB_ICONS = {
  MetronomeTab: 'metronome',
  PracticeTab: 'musical-notes',
  LogTab: 'bar-chart',
  SettingsTab: 'settings',
} as const;

// iOS has no trait for `tablist` or `tab`. VoiceOver reads the buttons inside a `tabbar` as tabs.
const BAR_ROLE_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar', collapsable: false } : { role: 'tablist' };
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { haptics } = useServices();
  const isRail = useLayout().sizeClass === 'phoneLandscape';
  const placementStyle = isRail
    ? [styles.rail, { width: TAB_RAIL_WIDTH + insets.left, paddingTop: insets.top }]
    : [styles.bar, { paddingRight: insets.right }];

  function openTab(routeKey: string, routeName: string): void {
    haptics.playImpact('light');
    // On this event the focused tab's stack returns to its first screen.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View
      {...BAR_ROLE_PROPS}
      style={[
        placementStyle,
        {
          backgroundColor: colors.surface,
          borderColor: colors.outline,
          paddingLeft: insets.left,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {state.routes.map((route, routeIndex) => {
        const tabName = route.name as keyof TabParams;
        const label = t(`common.tabs.${tabName}`);
        const isSelected = routeIndex === state.index;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <AppPressable
            key={route.key}
            role={TAB_ROLE}
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => openTab(route.key, tabName)}
            style={styles.tab}
          >
            <Icon
              name={isSelected ? TAB_ICONS[tabName] : `${TAB_ICONS[tabName]}-outline`}
              size={24}
              color={color}
            />
            <AppText variant="captionBold" color={color} maxScale={1}>
              {label}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  rail: { borderRightWidth: 1 },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 54,
    paddingTop: SPACING.xs,
  },
});
