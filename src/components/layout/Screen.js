import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, useTheme } from '../../theme';
import { ScreenBody } from './ScreenBody';
import { PushedHeader, TabHeader } from './ScreenHeader';
import { ScreenStatusBar } from './ScreenStatusBar';

const HEADERS = { pushed: PushedHeader, tab: TabHeader };

/**
 * `header` replaces the title row and `subheader` stays pinned below it. Pass
 * `isScrollable={false}` when the child scrolls by itself; it then gets no margin.
 */
export function Screen({
  title,
  variant = 'pushed',
  header,
  headerRight,
  onBack,
  subheader,
  ...bodyProps
}) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const Header = HEADERS[variant];

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScreenStatusBar isOverDarkContent={isDark} />
      {header ? (
        <View style={styles.customHeader}>{header}</View>
      ) : (
        <Header title={title} right={headerRight} onBack={onBack} />
      )}
      {subheader && <View style={styles.subheader}>{subheader}</View>}
      <ScreenBody contentStyle={styles.content} {...bodyProps} />
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  customHeader: {
    minHeight: sizes.header,
    justifyContent: 'center',
    paddingHorizontal: spacing.screen,
  },
  subheader: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  content: { gap: spacing.md, paddingTop: spacing.xs, paddingHorizontal: spacing.screen },
}));
