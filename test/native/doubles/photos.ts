import { askRider, readPermission } from './permission';
import { phone } from './world';

class File {
  constructor(folder, name) {
    this.uri = `${folder}/${name}`;
  }
  create() {
    phone.files.set(this.uri, '');
  }
  write(content, { encoding }) {
    phone.files.set(this.uri, Buffer.from(content, encoding).toString());
  }
  static async downloadFileAsync(url, { uri }) {
    phone.files.set(uri, `downloaded from ${url}`);
  }
}

export const fileSystem = { File, Paths: { cache: 'file:///cache' } };

export const mediaLibrary = {
  async requestPermissionsAsync(isWriteOnly) {
    if (!isWriteOnly) throw new Error('The app declares no permission to read photos.');
    askRider(phone.photos.permission);
    return readPermission(phone.photos.permission);
  },
  Asset: { create: async (uri) => void phone.photos.saved.push({ uri, content: phone.files.get(uri) }) },
};
