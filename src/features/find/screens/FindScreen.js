import { useTranslation } from 'react-i18next';

import { Screen, Segments } from '../../../components';
import { EventsLocationButton, EventsSegment } from '../../events';
import { RankingSegment } from '../../ranking';
import { PlayersSegment } from '../components/PlayersSegment';
import { SearchAreaButton } from '../components/SearchAreaButton';

const SEGMENTS = [
  { name: 'players', Content: PlayersSegment, LocationButton: SearchAreaButton },
  { name: 'events', Content: EventsSegment, LocationButton: EventsLocationButton },
  { name: 'ranking', Content: RankingSegment, LocationButton: SearchAreaButton },
];

export function FindScreen({ navigation, route }) {
  const { t } = useTranslation('find');
  const segment = SEGMENTS.find(({ name }) => name === route.params?.segment) ?? SEGMENTS[0];

  return (
    <Screen
      variant="tab"
      title={t('title')}
      headerRight={<segment.LocationButton />}
      subheader={
        <Segments
          label={t('title')}
          options={SEGMENTS.map(({ name }) => ({ value: name, label: t(`segments.${name}`) }))}
          value={segment.name}
          onChange={(name) => navigation.setParams({ segment: name })}
        />
      }
      isScrollable={false}
    >
      <segment.Content />
    </Screen>
  );
}
