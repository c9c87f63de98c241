import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, useTheme } from '../../theme';
import { CourtCover } from '../court/CourtCover';
import { ScreenBody } from './ScreenBody';
import { PushedHeader } from './ScreenHeader';
import { ScreenStatusBar } from './ScreenStatusBar';

/** A screen under a full-bleed court cover. `title` appears once the cover has scrolled away. */
export function CoverScreen({
  title,
  surface,
  coverHeight = 230,
  coverContent,
  hasBall,
  headerRight,
  onBack,
  children,
  ...bodyProps
}) {
  const styles = useStyles();
  const { isDark, sizes } = useTheme();
  const insets = useSafeAreaInsets();
  const [isCollapsed, setIsCollapsed] = useState(false);

  function handleScroll(event) {
    setIsCollapsed(event.nativeEvent.contentOffset.y > (coverHeight - sizes.header) / 2);
  }

  return (
    <View style={styles.screen}>
      <ScreenStatusBar isOverDarkContent={isDark || !isCollapsed} />
      <View
        style={[styles.header, { paddingTop: insets.top }, isCollapsed && styles.collapsedHeader]}
      >
        <PushedHeader title={isCollapsed ? title : null} right={headerRight} onBack={onBack} />
      </View>
      <ScreenBody
        onScroll={handleScroll}
        scrollEventThrottle={16}
        refreshIndicatorOffset={insets.top}
        {...bodyProps}
      >
        <CourtCover
          layout="header"
          surface={surface}
          hasBall={hasBall}
          style={{ minHeight: insets.top + coverHeight, paddingTop: insets.top + sizes.header }}
        >
          {coverContent}
        </CourtCover>
        <View style={styles.content}>{children}</View>
      </ScreenBody>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  collapsedHeader: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screen,
  },
}));
