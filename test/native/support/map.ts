import { fireEvent, screen } from '@testing-library/react-native';
import { phone } from '../doubles/world';
import { happen, launch } from './app';

export const googleMap = () => screen.getByTestId('google-map');
export const mapSays = (event, ...values) => happen(() => fireEvent(googleMap(), event, ...values));
export const mountedMarkers = () => screen.queryAllByTestId('google-marker', { includeHiddenElements: true });
export const visibleMarkers = () => mountedMarkers().filter(({ props }) => props.opacity > 0);
export const pinOf = (name) => screen.getByLabelText(new RegExp(`^${name}, .*batter`));

export async function openMap() {
  await launch('stations');
  await mapSays('mapReady');
}

export function panTo({ lat, lng }, zoom) {
  phone.map.camera = { center: { latitude: lat, longitude: lng }, zoom };
  return mapSays('regionChangeComplete');
}

export const cardNames = () => screen.queryAllByTestId('card-name').map(({ children }) => children.join(''));
