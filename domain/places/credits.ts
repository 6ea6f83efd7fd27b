/** Where the built-in landmarks come from. Their licences ask that the app shows this. */
export const DATA_CREDITS = [
  {
    name: 'Countries States Cities Database',
    licence: 'ODbL 1.0',
    url: 'https://github.com/dr5hn/countries-states-cities-database',
  },
  { name: 'GeoNames', licence: 'CC BY 4.0', url: 'https://www.geonames.org' },
  { name: 'thai-address-universal', licence: 'ISC', url: 'https://www.npmjs.com/package/thai-address-universal' },
] as const;
