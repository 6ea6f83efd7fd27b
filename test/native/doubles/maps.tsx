import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import { phone } from './world';

function moveTo(camera) {
  phone.map.camera = camera;
  phone.map.moves.push(camera);
}

/** Like the library's, it mounts no children until it is ready. */
function MapView({ ref, children, onMapReady, ...props }) {
  const [ready, setReady] = useState(false);
  useImperativeHandle(ref, () => ({
    animateCamera: moveTo,
    setCamera: moveTo,
    getCamera: async () => phone.map.camera,
  }));
  if (phone.map.fault) throw phone.map.fault;
  function becomeReady() {
    setReady(true);
    onMapReady();
  }
  return (
    <View testID="google-map" onMapReady={becomeReady} {...props}>
      {ready && children}
    </View>
  );
}

function Marker(props) {
  phone.map.drawn.push(props.accessibilityLabel);
  return <View testID="google-marker" {...props} />;
}

export const maps = { __esModule: true, default: MapView, Marker, PROVIDER_GOOGLE: 'google' };
