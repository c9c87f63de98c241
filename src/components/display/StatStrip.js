import { View } from 'react-native';

import { createStyles } from '../../theme';
import { Card } from '../layout/Card';
import { Text } from './Text';

/** @param {{ items: { value: string | number, label: string }[] }} props */
export function StatStrip({ items, style, ...cardProps }) {
  const styles = useStyles();
  return (
    <Card style={[styles.strip, style]} {...cardProps}>
      {items.map(({ value, label }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.item}>
          <Text variant="headline" numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
          <Text variant="caption" color="textMuted" align="center">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  strip: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.sm },
  item: { flex: 1, alignItems: 'center' },
}));
