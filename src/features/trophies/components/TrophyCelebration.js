import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card, Column, IconButton, Row, Text, Touchable, useHaptics } from '../../../components';
import { createStyles, getCourtColor } from '../../../theme';
import { COURT_SURFACES } from '../../../utils';
import { useNewTrophy } from '../useNewTrophy';
import { TrophyMedal } from './TrophyMedal';

const DISPLAY_DURATION_MS = 7000;
const CONFETTI_COUNT = 120;
const CONFETTI_COLORS = COURT_SURFACES.map(getCourtColor);
// Clears the tab bar, or the footer of a pushed screen.
const BOTTOM_OFFSET = 88;

function NewTrophyCard({ trophy, onDismiss }) {
  const { t } = useTranslation('trophies');
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { triggerSuccess } = useHaptics();
  const title = t(`titles.${trophy.code}`);
  const announcement = `${t('newTrophy')}: ${title}`;

  useEffect(() => {
    triggerSuccess();
    AccessibilityInfo.announceForAccessibility(announcement);
    const timeoutId = setTimeout(onDismiss, DISPLAY_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [announcement, onDismiss, triggerSuccess]);

  function openTrophies() {
    onDismiss();
    navigation.navigate('Trophies');
  }

  return (
    <Card isHighlighted style={[styles.card, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Row gap="none">
        <Touchable aria-label={announcement} onPress={openTrophies} style={styles.content}>
          <TrophyMedal trophy={trophy} size={60} />
          <Column gap="none" isFlexible>
            <Text variant="label" color="accent">
              {t('newTrophy')}
            </Text>
            <Text variant="title">{title}</Text>
          </Column>
        </Touchable>
        <IconButton icon="close" label={t('dismiss')} variant="plain" onPress={onDismiss} />
      </Row>
    </Card>
  );
}

/** Shows each new trophy over the current screen, without blocking what the player is doing. */
export function TrophyCelebration() {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const { trophy, dismissTrophy } = useNewTrophy();

  if (!trophy) {
    return null;
  }
  return (
    <View key={trophy.code} style={[StyleSheet.absoluteFill, styles.overlay]}>
      <NewTrophyCard trophy={trophy} onDismiss={dismissTrophy} />
      {!isMotionReduced && (
        <View testID="confetti" style={[StyleSheet.absoluteFill, styles.confetti]}>
          <ConfettiCannon
            count={CONFETTI_COUNT}
            colors={CONFETTI_COLORS}
            origin={{ x: width / 2, y: BOTTOM_OFFSET }}
            fadeOut
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  overlay: { overflow: 'hidden', pointerEvents: 'box-none' },
  confetti: { pointerEvents: 'none' },
  card: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    boxShadow: `0 12px 32px -8px ${colors.coverScrim}`,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
