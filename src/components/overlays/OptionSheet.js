import { ListGroup } from '../rows/ListGroup';
import { ListRow } from '../rows/ListRow';
import { Sheet } from './Sheet';

/** A single choice, or a menu of actions when `value` is undefined. Closes on selection. */
export function OptionSheet({ options, value, onSelect, onClose, children, ...sheetProps }) {
  const isMenu = value === undefined;

  function handleSelect(option) {
    onClose();
    onSelect(option.value);
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <ListGroup>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            role={isMenu ? 'button' : 'radio'}
            isSelected={isMenu ? undefined : option.value === value}
            title={option.label}
            subtitle={option.subtitle}
            icon={option.icon}
            tone={option.tone}
            hasChevron={false}
            onPress={() => handleSelect(option)}
          />
        ))}
      </ListGroup>
      {children}
    </Sheet>
  );
}
