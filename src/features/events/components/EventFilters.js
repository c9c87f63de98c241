import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, Column, OptionSheet, SearchField } from '../../../components';
import { createStyles } from '../../../theme';
import { formatDistance, useDisclosure } from '../../../utils';
import { EVENT_KINDS } from '../eventKinds';
import { EventAreaSheet } from './EventAreaSheet';

const DATE_FILTERS = ['any', 'weekend', 'next30Days'];

export function EventFilters({ area, filters, onChange }) {
  const { t } = useTranslation('events');
  const styles = useStyles();
  const datesSheet = useDisclosure();
  const areaSheet = useDisclosure();
  const isSearching = filters.query !== undefined;

  function toggleSearch() {
    onChange({ query: isSearching ? undefined : '' });
  }

  return (
    <Column gap="sm" style={styles.filters}>
      <ChipRow>
        <Chip
          label={t('filters.search')}
          icon="magnify"
          isIconOnly
          isSelected={isSearching}
          onPress={toggleSearch}
        />
        <Chip
          label={t('filters.saved')}
          icon={filters.saved ? 'bookmark' : 'bookmark-outline'}
          role="checkbox"
          isIconOnly={!filters.saved}
          isSelected={Boolean(filters.saved)}
          onPress={() => onChange({ saved: filters.saved ? undefined : true })}
        />
        <Chip
          label={t(filters.dates ? `filters.dates.${filters.dates}` : 'filters.datesTitle')}
          icon="calendar-blank-outline"
          isIconOnly={!filters.dates}
          isSelected={Boolean(filters.dates)}
          onPress={datesSheet.open}
        />
        {[undefined, ...Object.keys(EVENT_KINDS)].map((kind) => (
          <Chip
            key={kind ?? 'all'}
            label={t(`filters.kind.${kind ?? 'all'}`)}
            role="radio"
            isSelected={filters.kind === kind}
            onPress={() => onChange({ kind })}
          />
        ))}
        {!filters.saved && (
          <Chip
            label={formatDistance(area.km)}
            aria-label={`${t('area.distance')}: ${formatDistance(area.km)}`}
            hasMenu
            onPress={areaSheet.open}
          />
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
        value={filters.dates ?? 'any'}
        onSelect={(value) => onChange({ dates: value === 'any' ? undefined : value })}
      />
      <EventAreaSheet area={area} isOpen={areaSheet.isOpen} onClose={areaSheet.close} />
    </Column>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  filters: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
}));
