import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { createStyles, spacing } from '../../theme';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

/** The keyboard-aware content and sticky footer that `Screen` and `CoverScreen` share. */
export function ScreenBody({
  isScrollable = true,
  footer,
  onRefresh,
  refreshIndicatorOffset,
  scrollRef,
  contentStyle,
  children,
  ...scrollViewProps
}) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh, { indicatorOffset: refreshIndicatorOffset });
  const [footerHeight, setFooterHeight] = useState(0);
  const defaultScrollViewRef = useRef(null);
  const scrollViewRef = scrollRef ?? defaultScrollViewRef;
  useScrollToTop(scrollViewRef);

  return (
    <>
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          bottomOffset={(footer ? footerHeight : 0) + spacing.xxl}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          style={styles.content}
          contentContainerStyle={[
            styles.scrollContent,
            { paddingBottom: spacing.xl + (footer ? 0 : bottomInset) },
            contentStyle,
          ]}
          {...scrollViewProps}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.content}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: spacing.md + bottomInset }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screen,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
