import { View } from 'react-native';

import { createStyles } from '../../theme';
import { isCheckableRole, Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { IconTile } from '../display/IconTile';
import { SelectionMark } from '../display/SelectionMark';
import { Text } from '../display/Text';
import { Row } from '../layout/Row';

/**
 * `trailing` is static content inside the pressable area. `action` is a control of its own and
 * renders outside that area, because screen readers cannot reach a nested control.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  action,
  value,
  onPress,
  role,
  isSelected,
  isDisabled,
  hasChevron = Boolean(onPress) && !isCheckableRole(role) && !trailing && !action,
  style,
  ...containerProps
}) {
  const styles = useStyles();

  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      {leading}
      <View style={styles.texts}>
        <Text variant="rowTitle" color={tone === 'error' ? 'error' : 'text'} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text color="textMuted" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {isCheckableRole(role) && <SelectionMark isSelected={isSelected} />}
      {hasChevron && <Icon name="chevron-right" color="textMuted" />}
    </>
  );

  return (
    <Row style={style}>
      {onPress ? (
        <Touchable
          role={role}
          isSelected={isSelected}
          isDisabled={isDisabled}
          onPress={onPress}
          style={[styles.content, isDisabled && styles.disabled]}
          {...containerProps}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content} {...containerProps}>
          {content}
        </View>
      )}
      {action}
    </Row>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingVertical: 10,
  },
  disabled: { opacity: 0.45 },
  texts: { flex: 1 },
  value: { maxWidth: '45%' },
}));
