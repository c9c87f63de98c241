import { ListGroup, Row, Tag, Text } from '../../../components';
import { createStyles } from '../../../theme';
import { formatWeekday } from '../../../utils';
import { formatBlockTimes, WEEK_DAYS } from '../availability';

/** One row for each day that has `blocks`. */
export function AvailabilityList({ blocks, tone }) {
  const styles = useStyles();
  const days = WEEK_DAYS.filter((day) => blocks.some((block) => block.day === day));

  return (
    <ListGroup>
      {days.map((day) => (
        <Row key={day} accessible style={styles.row}>
          <Text variant="bodyStrong">{formatWeekday(day)}</Text>
          <Row gap="xs" justify="flex-end" isWrapping isFlexible>
            {blocks
              .filter((block) => block.day === day)
              .map((block) => (
                <Tag
                  key={block.start}
                  icon="clock-outline"
                  tone={tone}
                  label={formatBlockTimes(block)}
                />
              ))}
          </Row>
        </Row>
      ))}
    </ListGroup>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { paddingVertical: spacing.md },
}));
