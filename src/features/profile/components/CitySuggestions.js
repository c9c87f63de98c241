import { memo } from 'react';

import { Icon, ListGroup, ListRow } from '../../../components';

export const CitySuggestions = memo(function CitySuggestions({ cities, maxCount, onSelect }) {
  return (
    <ListGroup>
      {cities.slice(0, maxCount).map((city) => (
        <ListRow
          key={city.id}
          leading={<Icon name="map-marker-outline" color="accent" />}
          title={city.name}
          subtitle={[city.region, city.country].filter(Boolean).join(', ')}
          hasChevron={false}
          onPress={() => onSelect(city)}
        />
      ))}
    </ListGroup>
  );
});
