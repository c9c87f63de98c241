import { FlatList } from 'react-native';

const MAX_RENDERED_ROW_COUNT = 100;

export function FlashList({ maintainVisibleContentPosition, ...listProps }) {
  return (
    <FlatList initialNumToRender={MAX_RENDERED_ROW_COUNT} disableVirtualization {...listProps} />
  );
}
