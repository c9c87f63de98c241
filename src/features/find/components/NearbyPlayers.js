import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useCurrentUser } from '../../../hooks';
import { createStyles } from '../../../theme';
import { OpenMatchesSection } from '../../matches';
import { CityPrompt } from '../../profile';
import { NoPlayersState } from './NoPlayersState';
import { PlayerFilterBar } from './PlayerFilterBar';
import { PlayerList } from './PlayerList';

export function NearbyPlayers({ filters, onSearchByName }) {
  const styles = useStyles();
  const { t } = useTranslation('find');
  const user = useCurrentUser();

  if (user.lat === null) {
    return (
      <ScrollView contentContainerStyle={styles.prompt}>
        <CityPrompt
          secondaryActions={[
            { label: t('nameSearch.label'), icon: 'magnify', onPress: onSearchByName },
          ]}
        />
      </ScrollView>
    );
  }
  return (
    <>
      <PlayerFilterBar filters={filters} onSearchByName={onSearchByName} />
      <PlayerList
        queryParams={filters.values}
        header={<OpenMatchesSection />}
        empty={<NoPlayersState filters={filters} />}
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  prompt: { flexGrow: 1, paddingHorizontal: spacing.screen },
}));
