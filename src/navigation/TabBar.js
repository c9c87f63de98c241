import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { Badge, formatLabelWithBadge, Icon, Text, Touchable } from '../components';
import { useTabBadges } from '../features/notifications';
import { createStyles } from '../theme';
import { tabs } from './tabs';

const ICON_SIZE = 26;
const INDICATOR_WIDTH = 18;
const INDICATOR_ANIMATION = { duration: 220 };

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  badge: { position: 'absolute', top: spacing.xs, left: '50%', marginLeft: spacing.xs },
  indicator: {
    position: 'absolute',
    top: spacing.sm + ICON_SIZE + 2,
    left: -INDICATOR_WIDTH / 2,
    width: INDICATOR_WIDTH,
    height: 3,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));

function TabButton({ tab, isSelected, unreadCount, onPress }) {
  const { t } = useTranslation('app');
  const styles = useStyles();
  const title = t(`tabs.${tab.name}`);
  const color = isSelected ? 'accent' : 'textMuted';

  return (
    <Touchable
      role="tab"
      aria-label={formatLabelWithBadge(title, unreadCount)}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={tab.icon} size={ICON_SIZE} color={color} />
      <Text variant="small" color={color} numberOfLines={1}>
        {title}
      </Text>
      <Badge count={unreadCount} style={styles.badge} />
    </Touchable>
  );
}

function TabIndicator({ selectedIndex, tabWidth }) {
  const styles = useStyles();
  const animatedIndex = useDerivedValue(() => withTiming(selectedIndex, INDICATOR_ANIMATION));
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (animatedIndex.get() + 0.5) * tabWidth }],
  }));
  return <Animated.View style={[styles.indicator, positionStyle]} />;
}

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const [barWidth, setBarWidth] = useState(0);
  const { getUnreadCount, markTabRead } = useTabBadges();

  function selectTab(route) {
    // Screens listen to `tabPress` to scroll to the top.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
    markTabRead(route.name);
  }

  return (
    <View
      role="tablist"
      testID="tab-bar"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
      onLayout={({ nativeEvent }) => setBarWidth(nativeEvent.layout.width)}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          tab={tabs[index]}
          isSelected={index === state.index}
          unreadCount={getUnreadCount(route.name)}
          onPress={() => selectTab(route)}
        />
      ))}
      {barWidth > 0 && (
        <TabIndicator selectedIndex={state.index} tabWidth={barWidth / tabs.length} />
      )}
    </View>
  );
}
