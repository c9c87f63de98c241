import { Icon } from './Icon';

export function SelectionMark({ isSelected }) {
  return isSelected ? (
    <Icon name="check-circle" size={24} color="accent" />
  ) : (
    <Icon name="circle-outline" size={24} color="textMuted" />
  );
}
