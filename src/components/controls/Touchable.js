import { Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const CHECKABLE_ROLES = ['checkbox', 'radio', 'switch'];

export function isCheckableRole(role) {
  return CHECKABLE_ROLES.includes(role);
}

/** The base of every control: a `Pressable` with a role, a state and press feedback. */
export function Touchable({ role = 'button', isSelected, isDisabled, style, ...pressableProps }) {
  const isMotionReduced = useReducedMotion();
  const selectionProps = isCheckableRole(role)
    ? { 'aria-checked': Boolean(isSelected) }
    : { 'aria-selected': isSelected };

  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      style={({ pressed }) => [
        style,
        pressed && styles.dimmed,
        pressed && !isMotionReduced && styles.scaled,
      ]}
      {...selectionProps}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.7 },
  scaled: { transform: [{ scale: 0.98 }] },
});
