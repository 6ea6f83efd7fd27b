import { expect, it } from 'vitest';
import { readPasted } from '../../../domain/places/pasted';

it.each([
  '13.7565, 100.5018',
  '(13.7565,100.5018)',
  '13.7565 100.5018',
  '100.5018, 13.7565',
  '๑๓.๗๕๖๕, ๑๐๐.๕๐๑๘',
  'lat: 13.7565, lng: 100.5018',
  '13.7565° N, 100.5018° E',
  `13°45'23.4"N 100°30'06.5"E`,
  '13°45′23.4″N, 100°30′06.5″E',
  "N 13° 45.39' E 100° 30.108'",
  'geo:13.7565,100.5018?z=17',
  'geo:0,0?q=13.7565,100.5018(Home)',
  'https://www.google.com/maps/@13.7565,100.5018,17z',
  'ส่งที่นี่ https://www.google.co.th/maps?q=13.7565,100.5018 นะคะ',
  'https://www.google.com/maps/search/?api=1&query=13.7565%2C100.5018',
  'https://www.google.com/maps/search/13.7565,+100.5018?entry=tts',
  'https://www.google.com/maps/dir/?api=1&origin=13.1,100.9&destination=13.7565,100.5018',
  'https://www.google.com/maps/dir/13.1,100.9/13.7565,100.5018/@13.4,100.7,10z',
  'https://www.google.com/maps/dir/A/B/@13.4,100.7,10z/data=!2m2!1d100.9!2d13.1!2m2!1d100.5018!2d13.7565',
  'https://www.google.com/maps/place/Pin/@13.4,100.7,11z/data=!4m4!3m3!8m2!3d13.7565!4d100.5018',
  'https://maps.apple.com/?ll=13.7565,100.5018&q=Pin',
  'https://maps.apple.com/place?coordinate=13.7565,100.5018&name=%E0%B8',
])('reads the position in %s', (text) => {
  expect(readPasted(text).point).toEqual({ lat: expect.closeTo(13.7565, 4), lng: expect.closeTo(100.5018, 4) });
});

it.each(['https://maps.app.goo.gl/Ab12', 'ที่นี่ goo.gl/maps/Ab12', 'https://maps.apple/p/Ab12'])(
  'cannot read the short link %s',
  (text) => expect(readPasted(text)).toEqual({ kind: 'unreadable link' }),
);

it.each(['ลาดพร้าว 71', '99/1, 100 ถนนสีลม', '8.30 17.00', '91.0001, 181.0001', '0.0000, 0.0000', 'Soi 2 N 5 E'])(
  'takes %s for ordinary text',
  (text) => expect(readPasted(text)).toBeNull(),
);
