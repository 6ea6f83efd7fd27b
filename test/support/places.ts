export const SIAM = { lat: 13.7456, lng: 100.5342 };

/** A point so many kilometres north and east of Siam. */
export const away = (northKm, eastKm = 0) => ({ lat: SIAM.lat + northKm / 111.195, lng: SIAM.lng + eastKm / 108.01 });

export const station = (id, fields = {}) => ({ id, name: id, address: '', hours: '24/7', ...SIAM, ...fields });
