import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePendingLinkListener } from '../../hooks';
import { createStyles, spacing } from '../../theme';
import { useAnnouncement, useHardwareBack } from '../../utils';
import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';
import { Row } from '../layout/Row';
import { SheetStackLayer, useSheetStackEntry } from './SheetStack';

const TALL_SNAP_POINTS = ['100%'];
const ANIMATION_CONFIG = { duration: 250 };

/**
 * A modal bottom sheet, as tall as its content unless `isTall`. `children` render in a portal
 * under `OverlayProvider`, so they cannot read a context that the screen provides.
 */
export function Sheet({ isOpen, ...sheetProps }) {
  // The portal keeps the last rendered content on screen during the closing animation.
  return isOpen ? <PresentedSheet {...sheetProps} /> : null;
}

function PresentedSheet({ title, isTall = false, onClose, children }) {
  const styles = useStyles();
  const { t } = useTranslation('common');
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const modalRef = useRef(null);
  const { isCovered } = useSheetStackEntry();

  useAnnouncement(title);
  useHardwareBack(onClose);
  // A link or a notification pushes its screen under the sheet.
  usePendingLinkListener(onClose);

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal.present();
    return () => modal.dismiss();
  }, []);

  function handleDismiss() {
    // The ref is null when the parent closed the sheet, and set when a gesture did.
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      topInset={insets.top + spacing.xl}
      animationConfigs={ANIMATION_CONFIG}
      // A pan on the content would take vertical drags away from the picker wheels.
      enableContentPanningGesture={false}
      // By default the sheet is one accessibility element, which hides its controls.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <SheetStackLayer
          isCovered={isCovered}
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.content,
            { paddingBottom: spacing.lg + Math.max(insets.bottom, keyboardHeight) },
          ]}
        >
          <Row>
            <Text role="heading" variant="title" isFlexible style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon="close"
              label={t('actions.close')}
              variant="plain"
              onPress={() => onClose()}
              style={styles.closeButton}
            />
          </Row>
          {children}
        </SheetStackLayer>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

// VoiceOver ignores only the siblings of a modal view, so `aria-modal` goes on the portal's root.
function SheetContainer({ children }) {
  const styles = useStyles();
  return (
    <View aria-modal style={styles.container}>
      {children}
    </View>
  );
}

function SheetBackdrop(backdropProps) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
    />
  );
}

function SheetBackground({ style }) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handleArea: { alignItems: 'center', paddingVertical: 10 },
  handle: {
    width: 40,
    height: 4,
    borderRadius: radius.round,
    backgroundColor: colors.textMuted,
    opacity: 0.4,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen },
  title: { fontSize: 20, lineHeight: 26 },
  closeButton: { marginRight: -spacing.sm },
}));
