import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, GroupedRow, SectionHeader, Text } from '../../../components';
import { createStyles } from '../../../theme';
import { formatNumber, joinDetails } from '../../../utils';
import { buildPreviewItems } from '../importPreviewItems';
import { ImportCandidateSheet } from './ImportCandidateSheet';
import { ImportPreviewRow } from './ImportPreviewRow';

/** `selections` is the result of useImportSelections. */
export function ImportPreviewList({ rows, selections, header }) {
  const styles = useStyles();
  const { t } = useTranslation('members', { keyPrefix: 'import' });
  const [expandedStatuses, setExpandedStatuses] = useState([]);
  const [sheetRow, setSheetRow] = useState(null);
  const items = useMemo(
    () => buildPreviewItems({ rows, expandedStatuses }),
    [rows, expandedStatuses],
  );

  function renderHeading({ status, rowCount }) {
    const canConfirmAll = status === 'match' && selections.hasUnconfirmedMatches;
    return (
      <Column gap="none" style={styles.heading}>
        <SectionHeader
          title={joinDetails(t(`status.${status}.title`), formatNumber(rowCount))}
          actionLabel={canConfirmAll ? t('confirmAll') : undefined}
          onAction={selections.confirmAllMatches}
        />
        <Text variant="caption" color="textMuted">
          {t(`status.${status}.hint`)}
        </Text>
      </Column>
    );
  }

  function renderRow({ row, isFirst, isLast }) {
    return (
      <GroupedRow isFirst={isFirst} isLast={isLast}>
        <ImportPreviewRow
          row={row}
          chosenPlayer={selections.playersByRow.get(row.rowNumber)}
          onChoosePlayer={selections.choosePlayer}
          onOpenCandidates={setSheetRow}
        />
      </GroupedRow>
    );
  }

  function renderExpander({ status, rowCount }) {
    return (
      <GroupedRow isLast>
        <Button
          label={t('showAll', { total: rowCount })}
          variant="text"
          size="medium"
          onPress={() => setExpandedStatuses([...expandedStatuses, status])}
        />
      </GroupedRow>
    );
  }

  const renderersByType = { heading: renderHeading, row: renderRow, expander: renderExpander };

  return (
    <>
      <FlashList
        data={items}
        renderItem={({ item }) => renderersByType[item.type](item)}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        ListHeaderComponent={header}
        contentContainerStyle={styles.content}
      />
      <ImportCandidateSheet
        row={sheetRow}
        chosenPlayer={selections.playersByRow.get(sheetRow?.rowNumber)}
        onChoosePlayer={selections.choosePlayer}
        onClose={() => setSheetRow(null)}
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { paddingTop: spacing.xs, paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
}));
