import { GridLayer, type Coords } from 'leaflet';
import type { Language } from '../../../domain/language';
import { toPixel, WORLD_SIZE, type Pixel } from '../../../src/components/map/projection';
import { fonts } from '../../../src/styles/theme';
import { DISTRICTS } from '../../seed/districts';
// From Natural Earth's 1:10m layers, which are in the public domain.
import outlines from './outlines.generated.json';

export const WATER = '#CDE7F0';
const LAND = '#F4F5F0';
const EDGE_MARGIN = 4;
const GRID_FROM_ZOOM = 12;
const GRID_STEP = 64;

interface Shape {
  points: Pixel[];
  from: Pixel;
  to: Pixel;
}

function shapes(lines: number[][][]): Shape[] {
  return lines.map((line) => {
    const points = line.map(([lng = 0, lat = 0]) => toPixel({ lat, lng }, 0));
    const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
    return { points, from: { x: Math.min(...xs), y: Math.min(...ys) }, to: { x: Math.max(...xs), y: Math.max(...ys) } };
  });
}

const [provinces, roads] = [shapes(outlines.provinces), shapes(outlines.roads)];
const LAYERS = [
  { shapes: shapes(outlines.neighbours), fromZoom: 0, fill: '#E7E9E6', stroke: '#CFD4D2', width: 1 },
  { shapes: provinces, fromZoom: 0, fill: LAND },
  { shapes: shapes(outlines.towns), fromZoom: 6, fill: '#ECEAE4' },
  { shapes: provinces, fromZoom: 0, stroke: '#D3D8D6', width: 1 },
  { shapes: shapes(outlines.rivers), fromZoom: 6, stroke: '#B5DCEA', width: 2.5 },
  { shapes: roads, fromZoom: 8, stroke: '#DEDACF', width: 3.2 },
  { shapes: roads, fromZoom: 7, stroke: '#FFFFFF', width: 2.2 },
];

const LABELS = [
  ...outlines.labels.map((label) => ({ ...label, fromZoom: label.major ? 5 : 8, toZoom: 10 })),
  ...DISTRICTS.map(({ name, lat, lng }) => ({ ...name, lat, lng, fromZoom: 11, toZoom: 18 })),
];

/** Draws its own tiles, so that panning costs no more than it would with a tile server. */
export class BaseMap extends GridLayer {
  constructor(private readonly language: Language) {
    super({ updateWhenIdle: false, updateWhenZooming: false });
  }

  protected createTile({ x, y, z: zoom }: Coords): HTMLElement {
    const tile = document.createElement('canvas');
    // The pins do not wait for tiles, as on a real map.
    requestAnimationFrame(() => setTimeout(draw));
    const draw = (): void => {
      tile.width = tile.height = WORLD_SIZE * devicePixelRatio;
      const pen = tile.getContext('2d');
      if (!pen) return;
      pen.scale(devicePixelRatio, devicePixelRatio);
      pen.lineJoin = pen.lineCap = 'round';
      const corner = { x: x * WORLD_SIZE, y: y * WORLD_SIZE };
      drawShapes(pen, corner, zoom);
      if (zoom >= GRID_FROM_ZOOM) drawGrid(pen);
      drawLabels(pen, corner, zoom, this.language);
    };
    return tile;
  }
}

function drawShapes(pen: CanvasRenderingContext2D, corner: Pixel, zoom: number): void {
  const scale = 2 ** zoom;
  const touchesTile = ({ from, to }: Shape): boolean =>
    (['x', 'y'] as const).every(
      (axis) =>
        to[axis] * scale > corner[axis] - EDGE_MARGIN && from[axis] * scale < corner[axis] + WORLD_SIZE + EDGE_MARGIN,
    );
  for (const layer of LAYERS.filter(({ fromZoom }) => zoom >= fromZoom)) {
    pen.fillStyle = layer.fill ?? '';
    pen.strokeStyle = layer.stroke ?? '';
    pen.lineWidth = (layer.width ?? 0) * Math.max(0.7, (zoom - 6) / 4);
    for (const { points } of layer.shapes.filter(touchesTile)) {
      pen.beginPath();
      for (const point of points) pen.lineTo(point.x * scale - corner.x, point.y * scale - corner.y);
      if (layer.fill) pen.fill();
      if (layer.stroke) pen.stroke();
    }
  }
}

/** The outlines have no streets, so close up a grid shows that the map is moving. */
function drawGrid(pen: CanvasRenderingContext2D): void {
  pen.fillStyle = '#FFFFFF80';
  for (let at = 0; at < WORLD_SIZE; at += GRID_STEP) {
    pen.fillRect(at, 0, 1, WORLD_SIZE);
    pen.fillRect(0, at, WORLD_SIZE, 1);
  }
}

function drawLabels(pen: CanvasRenderingContext2D, corner: Pixel, zoom: number, language: Language): void {
  Object.assign(pen, {
    font: `12px ${fonts.bold}`,
    textAlign: 'center',
    fillStyle: '#6B7280',
    strokeStyle: LAND,
    lineWidth: 3,
  });
  const taken: Pixel[] = [];
  for (const label of LABELS.filter(({ fromZoom, toZoom }) => zoom >= fromZoom && zoom <= toZoom)) {
    const at = toPixel(label, zoom);
    if (taken.some(({ x, y }) => Math.abs(x - at.x) < 80 && Math.abs(y - at.y) < 18)) continue;
    taken.push(at);
    // Below the spot, where a cluster does not cover it.
    const place = [label[language], at.x - corner.x, at.y - corner.y + 38] as const;
    pen.strokeText(...place);
    pen.fillText(...place);
  }
}
