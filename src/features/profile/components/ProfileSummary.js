import { useTranslation } from 'react-i18next';

import { Avatar, Column, Row, Tag, Text } from '../../../components';
import { createStyles } from '../../../theme';
import { formatPlayerLocation } from '../../../utils';

const AVATAR_SIZE = 92;

/** An avatar that overlaps the lower edge of the cover above it. */
export function ProfileAvatar({ player, style }) {
  const styles = useStyles();
  return <Avatar player={player} size={AVATAR_SIZE} style={[styles.avatar, style]} />;
}

export function ProfileSummary({ player }) {
  const { t } = useTranslation('profile');
  return (
    <Column gap="sm">
      <Column gap="none">
        <Text role="heading" variant="display">
          {player.displayName}
        </Text>
        {player.description !== '' && <Text color="textMuted">{player.description}</Text>}
      </Column>
      <Row isWrapping>
        <Tag tone="accent" label={t(`common:level.${player.level}`)} />
        <Tag
          icon="map-marker"
          label={player.distanceKm ? formatPlayerLocation(player) : player.city}
        />
        <Tag label={t(`common:surface.${player.surface}`)} />
        <Tag icon="tennis" label={t(`common:racquet.${player.racquet}`)} />
      </Row>
    </Column>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  avatar: {
    marginTop: -(AVATAR_SIZE / 2 + spacing.md),
    borderWidth: 4,
    borderColor: colors.background,
  },
}));
