import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipRow, ListGroup, OptionSheet, SwitchRow } from '../../../components';
import { useCurrentUser } from '../../../hooks';
import { createStyles } from '../../../theme';
import { formatDistance, LEVELS, useDisclosure } from '../../../utils';
import { listRadiusOptions } from '../../profile';

export function PlayerFilterBar({ filters, onSearchByName }) {
  const styles = useStyles();
  const { t } = useTranslation('find');
  const { overlap } = filters.values;

  return (
    <View style={styles.bar}>
      <ChipRow>
        <Chip icon="magnify" label={t('nameSearch.label')} isIconOnly onPress={onSearchByName} />
        <LevelFilter filters={filters} />
        <DistanceFilter filters={filters} />
        <Chip
          role="checkbox"
          icon={overlap ? 'check' : null}
          label={t('filters.overlap')}
          isSelected={overlap}
          onPress={() => filters.setValues({ overlap: !overlap })}
        />
      </ChipRow>
    </View>
  );
}

function LevelFilter({ filters }) {
  const { t } = useTranslation('find');
  const user = useCurrentUser();
  const sheet = useDisclosure();
  const { level, includeAdjacentLevels } = filters.values;
  const chipText = includeAdjacentLevels
    ? t(`filters.withAdjacentLevels.${level}`)
    : t(`common:level.${level}`);
  const options = LEVELS.map((value) => ({
    value,
    label: t(`common:level.${value}`),
    subtitle: value === user.level ? t('filters.yourLevel') : null,
  }));

  return (
    <>
      <Chip
        label={chipText}
        aria-label={`${t('filters.level')}: ${chipText}`}
        hasMenu
        onPress={sheet.open}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('filters.level')}
        options={options}
        value={level}
        onSelect={(value) => filters.setValues({ level: value })}
      >
        <ListGroup>
          <SwitchRow
            title={t('filters.includeAdjacentLevels')}
            subtitle={t(`filters.withAdjacentLevels.${level}`)}
            value={includeAdjacentLevels}
            onChange={(value) => filters.setValues({ includeAdjacentLevels: value })}
          />
        </ListGroup>
      </OptionSheet>
    </>
  );
}

function DistanceFilter({ filters }) {
  const { t } = useTranslation('find');
  const { radiusKm } = useCurrentUser();
  const sheet = useDisclosure();
  const chipText = formatDistance(filters.values.km);
  const options = listRadiusOptions(radiusKm).map((option) => ({
    ...option,
    subtitle: option.value > radiusKm ? t('filters.widensRadius') : null,
  }));

  return (
    <>
      <Chip
        label={chipText}
        aria-label={`${t('filters.distance')}: ${chipText}`}
        hasMenu
        onPress={sheet.open}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('filters.distance')}
        options={options}
        value={filters.values.km}
        onSelect={filters.setDistance}
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  bar: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
}));
