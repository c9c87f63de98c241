import { createElement, Fragment, isValidElement, useImperativeHandle } from 'react';
import { ScrollView } from 'react-native';

function renderSlot(slot) {
  return !slot || isValidElement(slot) ? slot : createElement(slot);
}

/** Renders every row at once. `fireEvent(row, 'endReached')` calls `onEndReached`. */
export function FlashList({
  ref,
  data,
  renderItem,
  keyExtractor = (item, index) => index,
  refreshControl,
  testID,
  ListHeaderComponent,
  ListEmptyComponent,
  ListFooterComponent,
}) {
  useImperativeHandle(ref, () => ({
    scrollToEnd: jest.fn(),
    scrollToIndex: jest.fn(),
    scrollToOffset: jest.fn(),
    scrollToTop: jest.fn(),
  }));

  return (
    <ScrollView refreshControl={refreshControl} testID={testID}>
      {renderSlot(ListHeaderComponent)}
      {data.map((item, index) => (
        <Fragment key={keyExtractor(item, index)}>{renderItem({ item, index })}</Fragment>
      ))}
      {data.length === 0 && renderSlot(ListEmptyComponent)}
      {renderSlot(ListFooterComponent)}
    </ScrollView>
  );
}
