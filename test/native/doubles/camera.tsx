import { View } from 'react-native';
import { askRider, readPermission } from './permission';
import { phone } from './world';

export const camera = {
  Camera: {
    getCameraPermissionsAsync: async () => readPermission(phone.camera.permission),
    async requestCameraPermissionsAsync() {
      askRider(phone.camera.permission);
      return readPermission(phone.camera.permission);
    },
  },
  CameraView(props) {
    if (phone.camera.fault) throw phone.camera.fault;
    return <View testID="camera" {...props} />;
  },
};
