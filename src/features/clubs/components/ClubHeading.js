import { Column, Row, Tag, Text } from '../../../components';

/** The text on a club's cover. */
export function ClubHeading({ badge, name, caption, variant = 'display' }) {
  return (
    <Column gap="xs">
      <Row>
        <Tag tone="cover" label={badge} />
      </Row>
      <Text role="heading" variant={variant} color="onCover">
        {name}
      </Text>
      {Boolean(caption) && <Text color="onCover">{caption}</Text>}
    </Column>
  );
}
