import { Children } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme';

export function TileGrid({ columnCount = 3, children, style, ...viewProps }) {
  const styles = useStyles();
  // Rounded down, because widths that sum to just over 100% would wrap the last column.
  const width = `${Math.floor(10000 / columnCount) / 100}%`;
  return (
    <View style={[styles.grid, style]} {...viewProps}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.cell, { width }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
}));
