import { createStyles } from '../../theme';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

export function TextLink({ label, color = 'accent', style, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.link, style]} {...touchableProps}>
      <Text variant="control" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  link: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
