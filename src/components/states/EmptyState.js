import { View } from 'react-native';

import { createStyles } from '../../theme';
import { Button } from '../controls/Button';
import { CourtIllustration } from '../court/CourtIllustration';
import { IconTile } from '../display/IconTile';
import { Text } from '../display/Text';
import { Card } from '../layout/Card';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';

/** `action` and each of `secondaryActions` are `Button` props. `isCompact` suits a section. */
export function EmptyState({ isCompact, ...stateProps }) {
  return isCompact ? <CompactEmptyState {...stateProps} /> : <FullEmptyState {...stateProps} />;
}

function CompactEmptyState({ title, message, icon = 'tennis', tone, action }) {
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <Column gap="none" isFlexible>
          <Text variant="rowTitle">{title}</Text>
          {Boolean(message) && (
            <Text variant="caption" color="textMuted">
              {message}
            </Text>
          )}
        </Column>
      </Row>
      {action && <Button variant="secondary" size="medium" {...action} />}
    </Card>
  );
}

function FullEmptyState({
  title,
  message,
  illustration = <CourtIllustration />,
  action,
  secondaryActions = [],
}) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {illustration}
      <Text role="heading" variant="headline" align="center" style={styles.title}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="textMuted" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      <Column gap="sm" style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryActions.map((secondaryAction) => (
          <Button
            key={secondaryAction.label}
            variant="secondary"
            size="medium"
            {...secondaryAction}
          />
        ))}
      </Column>
    </View>
  );
}

const useStyles = createStyles(({ fonts, spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
  title: { maxWidth: '100%', marginTop: spacing.sm, fontFamily: fonts.bold },
  message: { width: '100%', maxWidth: 310 },
  actions: { minWidth: 210, maxWidth: '100%', marginTop: spacing.md },
}));
