// A geometric head. Coordinates are millimetres from its centre: +x left, +y posterior, +z up.

export interface Tissue {
  hounsfield: number;
  /** Diffusion MR signal at b = 0 and at b = 1000. */
  signals: [number, number];
}

type Point = [x: number, y: number, z: number];

const AIR: Tissue = { hounsfield: -1000, signals: [8, 8] };
const SCALP: Tissue = { hounsfield: 45, signals: [150, 25] };
const FAT: Tissue = { hounsfield: -80, signals: [60, 15] };
const BONE: Tissue = { hounsfield: 1400, signals: [15, 8] };
const MARROW: Tissue = { hounsfield: 750, signals: [50, 12] };
const FLUID: Tissue = { hounsfield: 7, signals: [1500, 70] };
const GREY_MATTER: Tissue = { hounsfield: 39, signals: [760, 330] };
const WHITE_MATTER: Tissue = { hounsfield: 30, signals: [560, 270] };
const FALX: Tissue = { hounsfield: 58, signals: [400, 90] };
const CALCIFICATION: Tissue = { hounsfield: 190, signals: [200, 60] };
const INFARCT: Tissue = { hounsfield: 24, signals: [860, 640] };

export function findTissue(x: number, y: number, z: number, hasInfarct: boolean): Tissue {
  // The skull is narrower at the forehead.
  const radius = Math.sqrt(
    (x / (72 + y * 0.07)) ** 2 + (y / 90) ** 2 + (z / (z > 0 ? 76 : 105)) ** 2,
  );
  const depthMm = (1 - radius) * 80;
  if (depthMm < -6) return AIR;
  if (depthMm < 0) return depthMm > -4.5 && depthMm < -2 ? FAT : SCALP;
  if (depthMm < 6.5) return depthMm > 2 && depthMm < 4.5 ? MARROW : BONE;

  // The warp makes every outline irregular, and the hemispheres slightly unlike.
  const point: Point = [
    x + 1.3 * Math.sin(y / 7 + z / 9) * Math.min(1, Math.abs(x) / 20),
    y + 1.6 * Math.sin(x / 6 + z / 8),
    z,
  ];
  const tissue = findDeepTissue(point) ?? findCorticalTissue(point, depthMm - 6.5);
  const isInfarcted = hasInfarct && isInEllipsoid(point, [46, -8, 8], [19, 27, 24]);
  return isInfarcted && tissue !== FLUID ? INFARCT : tissue;
}

function findDeepTissue([x, y, z]: Point): Tissue | undefined {
  if (Math.abs(x) > 34 || Math.abs(y) > 50 || z > 28) return undefined;
  const point: Point = [Math.abs(x), y, z];
  const isPineal = isInEllipsoid(point, [0, 19, -6], [2, 2.5, 3]);
  if (isPineal || isInEllipsoid(point, [21, 31, 0], [2, 3, 4])) return CALCIFICATION;

  const isVentricle =
    isInEllipsoid(point, [7 + (y * y) / 150, 0, 17], [6, 38, 10]) ||
    isInEllipsoid(point, [-3 - y * 0.42, -24, 3], [4.5, 13, 15]) ||
    isInEllipsoid(point, [10 + y * 0.33, 35, 2], [5, 13, 16]) ||
    isInEllipsoid(point, [0, 2, -7], [2, 13, 12]) ||
    isInEllipsoid(point, [0, 30, -48], [7, 5, 12]);
  if (isVentricle) return FLUID;

  const isNucleus =
    isInEllipsoid(point, [14, -20, 2], [5, 8, 13]) ||
    isInEllipsoid(point, [26, -6, -3], [6, 15, 14]) ||
    isInEllipsoid(point, [10, 9, -2], [9, 13, 12]);
  return isNucleus ? GREY_MATTER : undefined;
}

function findCorticalTissue([x, y, z]: Point, depthMm: number): Tissue {
  const midlineMm = z > 30 || y < -42 || y > 36 ? Math.abs(x) : Infinity;
  if (midlineMm < 0.5) return FALX;
  const surfaceMm = Math.min(depthMm, midlineMm);
  if (surfaceMm < 1.5) return FLUID;

  // Sulci follow the zero crossings of a wave around the head, and close with depth.
  const phase =
    Math.atan2(y, x) * 13 + Math.sin(z / 9 + x / 13) + 0.7 * Math.sin(depthMm / 4 + y / 11);
  const sulcusDepthMm = 15 + 6 * Math.sin(x / 10 + y / 14 + z / 12);
  const sulcusMm = Math.abs(Math.sin(phase)) * 5 + (depthMm / sulcusDepthMm) ** 4;
  if (sulcusMm < 0.7) return FLUID;
  return surfaceMm < 5 || sulcusMm < 3.6 ? GREY_MATTER : WHITE_MATTER;
}

function isInEllipsoid(point: Point, center: Point, radii: Point): boolean {
  const x = (point[0] - center[0]) / radii[0];
  const y = (point[1] - center[1]) / radii[1];
  const z = (point[2] - center[2]) / radii[2];
  return x * x + y * y + z * z < 1;
}
