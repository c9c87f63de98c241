import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, View } from 'react-native';

import { getPagedItems } from '../../api';
import { createStyles, useTheme } from '../../theme';
import { Column } from '../layout/Column';
import { useBottomInset } from '../layout/useBottomInset';
import { useRefreshControl } from '../layout/useRefreshControl';
import { GroupedRow } from '../rows/GroupedRow';
import { ErrorState } from './ErrorState';
import { getQueryStatus } from './getQueryStatus';
import { OfflineBanner } from './OfflineBanner';
import { Skeleton } from './Skeleton';

// FlashList's default would keep a row that is inserted at the top out of view.
const DISABLED_POSITION_ANCHORING = { disabled: true };

function getRowId(row) {
  return row.id;
}

/**
 * A FlashList over an RTK Query infinite query, with every state, pull to refresh and paging.
 * `buildRows(items)` may insert rows such as headings. `isGrouped` draws the rows as one card.
 */
export function PagedList({
  ref,
  query,
  renderItem,
  buildRows,
  isGrouped,
  skeleton = <Skeleton shape={isGrouped ? 'rows' : 'cards'} />,
  empty,
  header,
  footer,
  contentContainerStyle,
  ...listProps
}) {
  const styles = useStyles();
  const { t } = useTranslation('common');
  const { colors, spacing } = useTheme();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(query.isUninitialized ? undefined : query.refetch);
  const status = getQueryStatus(query);
  const defaultListRef = useRef(null);
  const listRef = ref ?? defaultListRef;
  useScrollToTop(listRef);

  const rows = useMemo(() => {
    if (status !== 'ready') {
      return [];
    }
    const items = getPagedItems(query.currentData);
    return buildRows ? buildRows(items) : items;
  }, [status, query.currentData, buildRows]);

  const placeholders = {
    loading: skeleton,
    error: <ErrorState error={query.error} onRetry={query.refetch} />,
    ready: empty,
  };

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  function renderRow(rowInfo) {
    return isGrouped ? (
      <GroupedRow isFirst={rowInfo.index === 0} isLast={rowInfo.index === rows.length - 1}>
        {renderItem(rowInfo)}
      </GroupedRow>
    ) : (
      <View style={styles.block}>{renderItem(rowInfo)}</View>
    );
  }

  return (
    <>
      {status === 'ready' && <OfflineBanner query={query} style={styles.banner} />}
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowId}
        onEndReached={handleEndReached}
        onEndReachedThreshold={1}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        // Android has no keyboard inset, so the keyboard would cover the last rows.
        onScrollBeginDrag={Keyboard.dismiss}
        maintainVisibleContentPosition={DISABLED_POSITION_ANCHORING}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: spacing.md + bottomInset },
          contentContainerStyle,
        ]}
        ListHeaderComponent={
          <Column>
            {header}
            {/* The empty View adds the column's gap only when `header` renders something. */}
            <View />
          </Column>
        }
        ListEmptyComponent={placeholders[status]}
        ListFooterComponent={
          <Column style={isGrouped && styles.groupedFooter}>
            {query.isFetchingNextPage && (
              <ActivityIndicator aria-label={t('loading')} color={colors.accent} />
            )}
            {footer}
          </Column>
        }
        {...listProps}
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  banner: { marginHorizontal: spacing.screen, marginTop: spacing.xs, marginBottom: spacing.sm },
  content: { flexGrow: 1, paddingTop: spacing.xs, paddingHorizontal: spacing.screen },
  block: { paddingBottom: spacing.md },
  groupedFooter: { paddingTop: spacing.md },
}));
