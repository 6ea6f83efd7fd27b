const DISTRICT = /(?:เขต|อำเภอ|(?<![ก-๙.])อ\.) ?([ก-๏]{2,})/g;
const PROVINCE = /(?:^|[ ,])(?:จังหวัด|จ\.)? ?([ก-๏]+)$/;
const POSTCODE_AND_COUNTRY = /[ ,]*(?:\d{5})?[ ,]*(?:Thailand|ประเทศไทย)?$/i;

/** The district and province of an address, or as much of its end as tells a rider where it is. */
export function areaOf(address: string): string {
  const place = address.replace(/\s+/g, ' ').trim().replace(POSTCODE_AND_COUNTRY, '');
  const district = [...place.matchAll(DISTRICT)].at(-1);
  if (!district) return place.split(/ ?, ?/).slice(-2).join(', ');
  const province = PROVINCE.exec(place.slice(district.index + district[0].length))?.[1];
  return [district[1], province?.replace('กรุงเทพมหานคร', 'กรุงเทพฯ')].filter(Boolean).join(' ');
}
