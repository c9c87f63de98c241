import { useTranslation } from 'react-i18next';
import { Touchable } from '../../../components';
import { EVENT_KINDS } from '../eventKinds';
import { listGroupClubs, listGroupEvents } from '../mapPins';
import { MapPin } from './MapPin';

/** A group counts its events, or its clubs when it has no event. */
function describeGroup(group, t) {
  const events = listGroupEvents(group);
  if (events.length > 0) {
    const [{ title, kind, clubName }] = events;
    const count = events.length;
    const label = t('map.eventPin', { count, title, clubName });
    return { variant: 'event', icon: EVENT_KINDS[kind].icon, count, label };
  }
  const clubs = listGroupClubs(group);
  const label = t('map.clubPin', { count: clubs.length, clubName: clubs[0].name });
  return { variant: 'club', icon: 'tennis', count: clubs.length, label };
}

export function GroupPin({ group, isSelected, onPress }) {
  const { t } = useTranslation('events');
  const { variant, icon, count, label } = describeGroup(group, t);
  return (
    <Touchable aria-label={label} isSelected={isSelected} onPress={onPress}>
      <MapPin icon={icon} count={count} variant={isSelected ? 'selected' : variant} />
    </Touchable>
  );
}
