export interface Point {
  x: number;
  y: number;
}

export interface Point3D extends Point {
  z: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the top-left corner. */
export interface Rectangle extends Point, Size {}
