import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-qr-code';

import { Card, Column, Text } from '../../../components';
import { createStyles, useTheme } from '../../../theme';
import { formatInviteCode } from '../../../utils';

const QR_CODE_SIZE = 190;

export function InviteCodeCard({ url, code, caption }) {
  const { t } = useTranslation('invites');
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={t('card.qrCode')} style={styles.quietZone}>
        <QRCode
          value={url}
          size={QR_CODE_SIZE}
          level="M"
          fgColor={colors.qrForeground}
          bgColor={colors.qrBackground}
        />
      </View>
      <Column gap="none" align="center">
        <Text variant="label" color="textMuted">
          {t('card.code')}
        </Text>
        <Text
          variant="display"
          selectable
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.code}
        >
          {formatInviteCode(code)}
        </Text>
      </Column>
      <Text variant="caption" color="textMuted" align="center">
        {caption}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  card: { alignItems: 'center', paddingBottom: spacing.xl },
  quietZone: {
    padding: spacing.md,
    borderRadius: radius.input,
    backgroundColor: colors.qrBackground,
  },
  code: { letterSpacing: 2 },
}));
