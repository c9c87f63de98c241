import { createStyles } from '../../theme';
import { IconTile } from '../display/IconTile';
import { Text } from '../display/Text';
import { Card } from '../layout/Card';

export function ActionTile({ icon, label, ...cardProps }) {
  const styles = useStyles();
  return (
    <Card aria-label={label} style={styles.tile} {...cardProps}>
      <IconTile icon={icon} />
      <Text variant="control" align="center">
        {label}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
}));
