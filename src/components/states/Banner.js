import { createStyles, tones, useTheme } from '../../theme';
import { joinDetails, useAnnouncement } from '../../utils';
import { TextLink } from '../controls/TextLink';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';

const TONE_ICONS = {
  info: 'information-outline',
  inverse: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

export function Banner({
  tone = 'info',
  icon = TONE_ICONS[tone],
  title,
  message,
  actionLabel,
  onAction,
  isAnnounced = tone === 'error',
  style,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const textColor = tone === 'inverse' ? foreground : 'text';
  useAnnouncement(isAnnounced && joinDetails(title, message));

  return (
    <Row gap="md" style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon} size={18} color={foreground} />
      <Column
        accessible
        role="alert"
        aria-live={isAnnounced ? 'off' : 'polite'}
        gap="none"
        isFlexible
        style={styles.texts}
      >
        {Boolean(title) && (
          <Text variant="control" color={textColor}>
            {title}
          </Text>
        )}
        {Boolean(message) && (
          <Text variant="control" color={textColor} style={styles.message}>
            {message}
          </Text>
        )}
      </Column>
      {actionLabel && (
        <TextLink label={actionLabel} color={foreground} onPress={onAction} style={styles.action} />
      )}
    </Row>
  );
}

const useStyles = createStyles(({ fonts, radius, spacing }) => ({
  banner: { minHeight: 48, paddingHorizontal: spacing.card, borderRadius: radius.input },
  texts: { gap: 2, paddingVertical: spacing.md },
  message: { fontFamily: fonts.regular },
  action: { maxWidth: '35%' },
}));
