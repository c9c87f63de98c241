import { Card, Column, IconTile, Row, Text } from '../../../components';

/** Says where a result stands. `children` are its actions. */
export function StatusCard({ icon, tone = 'accent', title, message, children }) {
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <Column gap="none" isFlexible>
          <Text variant="rowTitle">{title}</Text>
          <Text variant="caption" color="textMuted">
            {message}
          </Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
