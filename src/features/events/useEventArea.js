import { useDispatch, useSelector } from 'react-redux';
import { useCurrentUser } from '../../hooks';
import { listRadiusOptions, useRadiusUpdate } from '../profile';
import { setDistanceKm, setTripCity } from './eventAreaSlice';

export const MAX_DISTANCE_KM = 200;

/** The city and distance that events are searched in: the profile's, or those of a trip. */
export function useEventArea() {
  const dispatch = useDispatch();
  const user = useCurrentUser();
  const { tripCity, km: selectedKm } = useSelector((state) => state.eventArea);
  const radiusUpdate = useRadiusUpdate({ onUpdated: () => dispatch(setDistanceKm(null)) });
  const km = Math.min(selectedKm ?? user.radiusKm, tripCity ? MAX_DISTANCE_KM : user.radiusKm);
  const homeCity = user.lat === null ? null : { name: user.city, lat: user.lat, lon: user.lon };

  function selectDistance(nextKm) {
    if (!tripCity && nextKm > user.radiusKm) {
      radiusUpdate.submit(nextKm);
    } else {
      dispatch(setDistanceKm(nextKm === user.radiusKm ? null : nextKm));
    }
  }

  function selectCity({ name, lat, lon }) {
    const isHomeCity = lat === user.lat && lon === user.lon;
    dispatch(setTripCity(isHomeCity ? null : { name, lat, lon }));
  }

  return {
    city: tripCity ?? homeCity,
    homeCity,
    isTrip: tripCity !== null,
    km,
    distanceOptions: listRadiusOptions(tripCity ? km : user.radiusKm),
    isPending: radiusUpdate.isPending,
    selectCity,
    selectDistance,
  };
}
