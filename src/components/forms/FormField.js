import { createStyles } from '../../theme';
import { useAnnouncement } from '../../utils';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';

/** Puts `label` and `counter` above a control, and `error` (or else `hint`) below it. */
export function FormField({ label, counter, hint, error, style, children }) {
  const styles = useStyles();
  useAnnouncement(error);

  return (
    <Column style={[styles.field, style]}>
      {Boolean(label || counter) && (
        <Row style={styles.labelRow}>
          <Text variant="label" color="textMuted" isFlexible>
            {label}
          </Text>
          {counter}
        </Row>
      )}
      {children}
      {Boolean(error) && (
        <Row accessible role="alert" gap="xs" align="flex-start">
          <Icon name="alert-circle" size={16} color="error" style={styles.errorIcon} />
          <Text variant="caption" color="error" isFlexible>
            {error}
          </Text>
        </Row>
      )}
      {Boolean(hint) && !error && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  field: { gap: 6 },
  labelRow: { marginTop: spacing.xs },
  errorIcon: { marginTop: 1 },
}));
