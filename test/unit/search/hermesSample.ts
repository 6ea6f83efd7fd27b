// Runs in both Node and Hermes, which must give the same answers.
import { generateLandmarks, generateStations } from '../../../bench/stations';
import { openingAt, weeklyHours } from '../../../domain/hours';
import { formatThb, shareThb, sumThb, timesThb } from '../../../domain/money';
import { areaLine } from '../../../domain/places/area-line';
import { bangkokClock, bangkokDate, bangkokMidnight, bangkokMonth, bangkokWeekday } from '../../../domain/time';
import { SIAM } from '../../support/places';
import { finderOf } from './network';

export function main({ queries, hours, amounts, instants }) {
  const stations = [...generateStations(200), 'ICONSIAM', '7-Eleven Café Lat Phrao'];
  const finder = finderOf(stations, generateLandmarks(100));

  const search = (query) => {
    const { choice, suggestions, reading, stations: found } = finder.search(query, SIAM);
    const rows = [...found.first(5), ...(choice ? finder.near(choice).first(5) : [])].map(({ station, ...marks }) => ({
      ...marks,
      name: station.name,
      marked: found.highlight(station.name),
      area: areaLine(station, 'en'),
    }));
    return { query, choice, suggestions, reading, count: found.count, rows };
  };

  return {
    search: queries.map(search),
    hours: hours.map((text) => [weeklyHours(text), instants.map((instant) => openingAt(text, instant))]),
    money: amounts.map((thb) => [formatThb(thb), sumThb(thb, 0.1, 0.2), timesThb(thb, 7), shareThb(thb, 3)]),
    time: instants.map((instant) => [
      bangkokClock(instant).format('YYYY-MM-DD HH:mm'),
      bangkokWeekday(instant),
      bangkokMidnight(bangkokDate(instant)),
      bangkokMidnight(bangkokMonth(instant)),
    ]),
  };
}
