import { createStyles } from '../../theme';
import { TextLink } from '../controls/TextLink';
import { Text } from '../display/Text';
import { Row } from './Row';

export function SectionHeader({
  title,
  variant = 'title',
  color,
  actionLabel,
  onAction,
  trailing,
  style,
}) {
  const styles = useStyles();
  return (
    <Row style={[styles.header, style]}>
      <Text role="heading" variant={variant} color={color} isFlexible>
        {title}
      </Text>
      {trailing}
      {actionLabel && <TextLink label={actionLabel} onPress={onAction} style={styles.action} />}
    </Row>
  );
}

export function SectionLabel(props) {
  return <SectionHeader variant="label" color="textMuted" {...props} />;
}

const useStyles = createStyles(({ spacing }) => ({
  header: { marginTop: spacing.xs },
  // The link keeps its 44-point target without making the header taller.
  action: { marginVertical: -spacing.md },
}));
