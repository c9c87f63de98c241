import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { createStyles, sizes, tones, useTheme } from '../../theme';
import { Banner } from '../states/Banner';

export function showSuccessToast(message) {
  Toast.show({ type: 'success', text1: message });
}

export function showErrorToast(message) {
  Toast.show({ type: 'error', text1: message });
}

export function showInfoToast(message) {
  Toast.show({ type: 'info', text1: message });
}

function ToastBanner({ tone, message }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Banner
      tone={tone}
      title={message}
      isAnnounced
      style={[styles.toast, { borderColor: colors[tones[tone].foreground] }]}
    />
  );
}

// The library keeps a hidden toast mounted off screen, where screen readers would still find it.
function renderToast({ type, text1, isVisible }) {
  return isVisible ? <ToastBanner tone={type} message={text1} /> : null;
}

const TOAST_RENDERERS = { success: renderToast, error: renderToast, info: renderToast };

/** Shows toasts below the header, so that they never cover the back button. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_RENDERERS} topOffset={insets.top + sizes.header} />;
}

const useStyles = createStyles(({ colors, spacing }) => ({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.screen,
    borderWidth: 1,
    boxShadow: `0 8px 24px -8px ${colors.coverScrim}`,
    pointerEvents: 'none',
  },
}));
