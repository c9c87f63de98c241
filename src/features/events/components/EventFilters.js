import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, Column, OptionSheet, SearchField } from '../../../components';
import { createStyles } from '../../../theme';
import { formatDistance, useDisclosure } from '../../../utils';
import { EVENT_KINDS } from '../eventKinds';

const DATE_FILTERS = ['any', 'weekend', 'next30Days'];

export function EventFilters({ area, filters, onChange }) {
  const { t } = useTranslation('events');
  const styles = useStyles();
  const datesSheet = useDisclosure();
  const distanceSheet = useDisclosure();
  const dates = filters.dates ?? 'any';
  const isSearching = filters.query !== undefined;

  function toggleSearch() {
    onChange({ query: isSearching ? undefined : '' });
  }

  return (
    <Column gap="sm" style={styles.filters}>
      <ChipRow>
        {[undefined, ...Object.keys(EVENT_KINDS)].map((kind) => (
          <Chip
            key={kind ?? 'all'}
            label={t(`filters.kind.${kind ?? 'all'}`)}
            role="radio"
            isSelected={filters.kind === kind}
            onPress={() => onChange({ kind })}
          />
        ))}
        <Chip
          label={t('filters.saved')}
          role="checkbox"
          isSelected={Boolean(filters.saved)}
          onPress={() => onChange({ saved: filters.saved ? undefined : true })}
        />
        <Chip
          label={t('filters.search')}
          icon="magnify"
          isSelected={isSearching}
          onPress={toggleSearch}
        />
        <Chip
          label={t(`filters.dates.${dates}`)}
          hasMenu
          isSelected={dates !== 'any'}
          onPress={datesSheet.open}
        />
        {!filters.saved && (
          <Chip label={formatDistance(area.km)} hasMenu onPress={distanceSheet.open} />
        )}
      </ChipRow>
      {isSearching && (
        <SearchField
          label={t('filters.searchField')}
          autoFocus

          onSearch={(query) => onChange({ query })}
        />
      )}
      <OptionSheet
        isOpen={datesSheet.isOpen}
        onClose={datesSheet.close}
        title={t('filters.datesTitle')}
        options={DATE_FILTERS.map((value) => ({ value, label: t(`filters.dates.${value}`) }))}
        value={dates}
        onSelect={(value) => onChange({ dates: value === 'any' ? undefined : value })}
      />
      <OptionSheet
        isOpen={distanceSheet.isOpen}
        onClose={distanceSheet.close}
        title={t('area.distance')}
        options={area.distanceOptions}
        value={area.km}
        onSelect={area.selectDistance}
      />
    </Column>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  filters: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
}));
