import { render, screen } from '@testing-library/react-native';

import { Text } from './Text';

test('has no fixed line height with adjustsFontSizeToFit', () => {
  render(<Text adjustsFontSizeToFit>Upcoming</Text>);

  expect(screen.getByText('Upcoming')).toHaveStyle({ lineHeight: undefined });
});

test.each([
  ['body', 2],
  ['display', 1.3],
])('scales the %s variant by at most %s', (variant, expectedScale) => {
  render(<Text variant={variant}>Matches</Text>);

  expect(screen.getByText('Matches')).toHaveProp('maxFontSizeMultiplier', expectedScale);
});
