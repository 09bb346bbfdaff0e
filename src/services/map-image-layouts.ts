export interface MapImageLayout {
  /** In points, including the margin for the shadow. */
  width: number;
  height: number;
  /** The point of the image that lies on the map position, as fractions of its size. */
  anchor: { x: number; y: number };
}

export const PIN_LAYOUT: MapImageLayout = { width: 52, height: 60, anchor: { x: 0.5, y: 0.9 } };

export const DRIVER_LAYOUT: MapImageLayout = { width: 52, height: 52, anchor: { x: 0.5, y: 0.5 } };
