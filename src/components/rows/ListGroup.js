import { Children, Fragment } from 'react';

import { createStyles } from '../../theme';
import { Card } from '../layout/Card';
import { Divider } from '../layout/Divider';

/** A card that puts a divider between its children. */
export function ListGroup({ children, style, ...cardProps }) {
  const styles = useStyles();
  return (
    <Card hasPadding={false} style={[styles.group, style]} {...cardProps}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  group: { paddingHorizontal: spacing.card, paddingVertical: spacing.xs },
}));
