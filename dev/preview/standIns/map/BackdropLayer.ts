// Map tiles drawn in the browser, so that the preview needs no tile service.

import {
  bounds,
  CRS,
  GridLayer,
  type Coords,
  type LatLng,
  type Point,
} from 'leaflet';
import {
  AVENUES,
  HIGHWAYS,
  PARKS,
  RESERVOIRS,
  RIVERS,
  STREAMS,
  URBAN_RIVERS,
} from './geography';
import type { Palette } from './palettes';
import { drawStreetTexture } from './streetTexture';

/** Also keeps a tile sharp when a fractional zoom enlarges it. */
const PIXEL_RATIO = 2;
/** Stroke widths are given in pixels at this zoom. */
const REFERENCE_ZOOM = 11;
const WIDTH_GROWTH_PER_ZOOM = 1.45;

/** Rounds each corner with a curve between the midpoints of its two edges. */
function traceCurve(path: Path2D, points: Point[], isClosed: boolean): void {
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last) return;

  const start = isClosed ? first.add(last).divideBy(2) : first;
  path.moveTo(start.x, start.y);
  points.forEach((control, index) => {
    const next = points[index + 1] ?? (isClosed ? first : last);
    const end = control.add(next).divideBy(2);
    path.quadraticCurveTo(control.x, control.y, end.x, end.y);
  });
}

function drawGeography(
  context: CanvasRenderingContext2D,
  origin: Point,
  zoom: number,
  palette: Palette
): void {
  function createPath(shapes: LatLng[][], isClosed: boolean): Path2D {
    const path = new Path2D();
    for (const shape of shapes) {
      const points = shape.map(position =>
        CRS.EPSG3857.latLngToPoint(position, zoom).subtract(origin)
      );
      traceCurve(path, points, isClosed);
    }
    return path;
  }

  function fillAreas(shapes: LatLng[][], color: string): void {
    context.fillStyle = color;
    context.fill(createPath(shapes, true));
  }

  function strokeLines(shapes: LatLng[][], color: string, width: number): void {
    context.strokeStyle = color;
    context.lineWidth =
      width * WIDTH_GROWTH_PER_ZOOM ** (zoom - REFERENCE_ZOOM);
    context.stroke(createPath(shapes, false));
  }

  context.lineCap = 'round';
  fillAreas(PARKS, palette.park);
  fillAreas(RESERVOIRS, palette.water);
  strokeLines(STREAMS, palette.water, 1.4);
  strokeLines(AVENUES, palette.avenueCasing, 3.6);
  strokeLines(AVENUES, palette.avenue, 2.8);
  strokeLines(URBAN_RIVERS, palette.highway, 10);
  strokeLines([...URBAN_RIVERS, ...RIVERS], palette.water, 5.5);
  strokeLines(HIGHWAYS, palette.highway, 3);
}

export class BackdropLayer extends GridLayer {
  constructor(private readonly palette: Palette) {
    super({ updateWhenZooming: false });
  }

  protected override createTile(coords: Coords): HTMLElement {
    const size = this.getTileSize();
    const canvas = document.createElement('canvas');
    canvas.width = size.x * PIXEL_RATIO;
    canvas.height = size.y * PIXEL_RATIO;
    const context = canvas.getContext('2d');
    if (!context) return canvas;

    const origin = coords.scaleBy(size);
    const tileBounds = bounds(origin, origin.add(size));
    context.scale(PIXEL_RATIO, PIXEL_RATIO);
    drawStreetTexture(context, tileBounds, coords.z, this.palette);
    drawGeography(context, origin, coords.z, this.palette);
    return canvas;
  }
}
