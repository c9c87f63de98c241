// The statuses that need the admin's attention come first.
const STATUS_ORDER = ['match', 'ambiguous', 'unreadable', 'new', 'member', 'invited', 'duplicate'];
const COLLAPSED_ROW_COUNT = 5;

function buildSectionItems({ status, rows, isExpanded }) {
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  const hasHiddenRows = visibleRows.length < rows.length;
  const rowItems = visibleRows.map((row, index) => ({
    type: 'row',
    key: `row-${row.rowNumber}`,
    row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
  return [
    { type: 'heading', key: `heading-${status}`, status, rowCount: rows.length },
    ...rowItems,
    ...(hasHiddenRows
      ? [{ type: 'expander', key: `expander-${status}`, status, rowCount: rows.length }]
      : []),
  ];
}

/** Flattens preview rows into the items of one list, with a collapsible section for each status. */
export function buildPreviewItems({ rows, expandedStatuses }) {
  return STATUS_ORDER.flatMap((status) => {
    const sectionRows = rows.filter((row) => row.status === status);
    const isExpanded = expandedStatuses.includes(status);
    return sectionRows.length > 0
      ? buildSectionItems({ status, rows: sectionRows, isExpanded })
      : [];
  });
}
