export type Point = readonly [x: number, y: number];

/** Two decimals are finer than a pixel and keep path strings short. */
function roundCoordinate(coordinate: number): number {
  return Math.round(coordinate * 100) / 100;
}

export function formatPoint([x, y]: Point): string {
  return `${roundCoordinate(x)} ${roundCoordinate(y)}`;
}

export function createPolylinePath(points: readonly Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}
