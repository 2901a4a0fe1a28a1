// Made-up streets for any tile on Earth. The world is a lattice of irregular
// cells, each with its own street grid. A cell derives from its indexes alone,
// so neighbouring tiles agree on it.

import { point, type Bounds, type Point } from 'leaflet';
import type { Palette } from './palettes';

const CELL_SIZE = 56;
const CORNER_JITTER = 0.6;
const MIN_BLOCK_SIZE = 6;
/** The zoom at which blocks have their real size; further in they only grow. */
const TRUE_SCALE_ZOOM = 14;
const DENSE_CELL_SHARE = 0.3;
const GREEN_BLOCK_SHARE = 0.22;

/** A repeatable sequence in [0, 1): a spatial hash feeding an integer mixer. */
function createRandom(column: number, row: number): () => number {
  let state = Math.imul(column, 73856093) ^ Math.imul(row, 19349663);
  return () => {
    state = (state + 0x9e3779b9) | 0;
    let value = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    value = Math.imul(value ^ (value >>> 15), 0x735a2d97);
    return (value >>> 0) / 2 ** 32;
  };
}

function getCorner(column: number, row: number): Point {
  const random = createRandom(column, row);
  return point(
    column + (random() - 0.5) * CORNER_JITTER,
    row + (random() - 0.5) * CORNER_JITTER
  ).multiplyBy(CELL_SIZE);
}

/** Relative to the cell's centre: a canvas has too few digits for world pixels. */
function createCellOutline(column: number, row: number, center: Point): Path2D {
  const corners = [
    getCorner(column, row),
    getCorner(column + 1, row),
    getCorner(column + 1, row + 1),
    getCorner(column, row + 1),
  ];
  const outline = new Path2D();
  for (const { x, y } of corners) outline.lineTo(x - center.x, y - center.y);
  outline.closePath();
  return outline;
}

function drawCell(
  context: CanvasRenderingContext2D,
  outline: Path2D,
  random: () => number,
  palette: Palette
): void {
  context.fillStyle =
    random() < DENSE_CELL_SHARE ? palette.denseLand : palette.land;
  context.fill(outline);
  context.strokeStyle = palette.street;
  context.lineWidth = 1.5;
  context.stroke(outline);

  context.clip(outline);
  context.rotate(random() * Math.PI);
  const blockWidth = MIN_BLOCK_SIZE * (1 + random() * 0.6);
  const blockLength = blockWidth * (1.1 + random());
  if (random() < GREEN_BLOCK_SHARE) {
    context.fillStyle = palette.park;
    context.fillRect(0, 0, blockWidth * Math.ceil(random() * 2), blockLength);
  }

  const streetCount = Math.ceil(CELL_SIZE / blockWidth);
  context.beginPath();
  for (let index = -streetCount; index <= streetCount; index += 1) {
    context.moveTo(index * blockWidth, -CELL_SIZE);
    context.lineTo(index * blockWidth, CELL_SIZE);
    context.moveTo(-CELL_SIZE, index * blockLength);
    context.lineTo(CELL_SIZE, index * blockLength);
  }
  context.lineWidth = 0.7;
  context.stroke();
}

/** `tileBounds` is in world pixels at `zoom`. */
export function drawStreetTexture(
  context: CanvasRenderingContext2D,
  tileBounds: Bounds,
  zoom: number,
  palette: Palette
): void {
  // Below true scale, each layout serves two zoom levels.
  const scale = 2 ** Math.max(zoom % 2, zoom - TRUE_SCALE_ZOOM);
  const origin = tileBounds.getTopLeft().divideBy(scale);
  const first = origin.divideBy(CELL_SIZE).floor().subtract([1, 1]);
  const last = tileBounds
    .getBottomRight()
    .divideBy(scale * CELL_SIZE)
    .floor()
    .add([1, 1]);

  for (let row = first.y; row <= last.y; row += 1) {
    for (let column = first.x; column <= last.x; column += 1) {
      const center = point(column + 0.5, row + 0.5).multiplyBy(CELL_SIZE);
      const outline = createCellOutline(column, row, center);
      context.save();
      context.scale(scale, scale);
      context.translate(center.x - origin.x, center.y - origin.y);
      drawCell(context, outline, createRandom(column, row), palette);
      context.restore();
    }
  }
}
