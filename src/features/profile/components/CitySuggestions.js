import { Icon, ListGroup, ListRow } from '../../../components';

export function CitySuggestions({ cities, onSelect }) {
  return (
    <ListGroup>
      {cities.map((city) => (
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
}
