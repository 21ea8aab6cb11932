import {
  clamp,
  computeDotProduct,
  interpolateVectors,
  RADIANS_PER_DEGREE,
  subtractVectors,
} from '@/lib/tracking/math';
import { convertAnglesToQuaternion, rotateVector } from '@/lib/tracking/quaternion';
import type { Pose, Vector3 } from '@/lib/tracking/types';

/** `[right, up, forward]` in centimeters from the pilot's eye at the neutral pose. */
export type ScenePoint = Vector3;
/** `[x, y]` in CSS pixels from the top left corner. */
export type ScreenPoint = readonly [number, number];

export interface Viewport {
  widthPx: number;
  heightPx: number;
}

export interface Camera extends Viewport {
  pose: Pose;
  focalLengthPx: number;
  /** Where the line of sight meets the screen. */
  center: ScreenPoint;
  /** Null for a point behind the eye. */
  projectPoint: (point: ScenePoint) => ScreenPoint | null;
  /** Returns the part of the polygon that is in front of the eye, which may be empty. */
  projectPolygon: (points: readonly ScenePoint[]) => ScreenPoint[];
}

const MAX_HORIZONTAL_FOV_DEG = 104;
const MAX_VERTICAL_FOV_DEG = 66;
/** Above the middle, which leaves room for the instrument panel. */
const CENTER_HEIGHT_FRACTION = 0.42;
const NEAR_PLANE_CM = 1;
/** Far enough that moving the head causes no visible parallax. */
const SKY_DISTANCE_CM = 100_000;

/** Bearings run clockwise from the aircraft's nose. */
export function getSkyPoint(bearingDeg: number, elevationDeg: number): ScenePoint {
  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  const elevationRad = elevationDeg * RADIANS_PER_DEGREE;
  const groundDistanceCm = SKY_DISTANCE_CM * Math.cos(elevationRad);
  return [
    groundDistanceCm * Math.sin(bearingRad),
    SKY_DISTANCE_CM * Math.sin(elevationRad),
    groundDistanceCm * Math.cos(bearingRad),
  ];
}

function convertPoseAxesToScene([left, up, back]: Vector3): ScenePoint {
  return [-left, up, -back];
}

function computeFocalLengthPx(sizePx: number, fieldOfViewDeg: number): number {
  return sizePx / 2 / Math.tan((fieldOfViewDeg / 2) * RADIANS_PER_DEGREE);
}

/** A pinhole camera at `pose`. As in a game, the eye stops at the canopy. */
export function createCamera(pose: Pose, { widthPx, heightPx }: Viewport): Camera {
  const eye = convertPoseAxesToScene([
    clamp(pose.xCm, -30, 30),
    clamp(pose.yCm, -18, 24),
    clamp(pose.zCm, -42, 22),
  ]);
  const rotation = convertAnglesToQuaternion([pose.yawDeg, pose.pitchDeg, pose.rollDeg]);
  const right = convertPoseAxesToScene(rotateVector(rotation, [-1, 0, 0]));
  const up = convertPoseAxesToScene(rotateVector(rotation, [0, 1, 0]));
  const forward = convertPoseAxesToScene(rotateVector(rotation, [0, 0, -1]));
  const center: ScreenPoint = [widthPx / 2, heightPx * CENTER_HEIGHT_FRACTION];
  const focalLengthPx = Math.max(
    computeFocalLengthPx(widthPx, MAX_HORIZONTAL_FOV_DEG),
    computeFocalLengthPx(heightPx, MAX_VERTICAL_FOV_DEG),
  );

  function transformToView(point: ScenePoint): Vector3 {
    const offset = subtractVectors(point, eye);
    return [
      computeDotProduct(offset, right),
      computeDotProduct(offset, up),
      computeDotProduct(offset, forward),
    ];
  }

  function applyPerspective([x, y, depth]: Vector3): ScreenPoint {
    return [center[0] + (focalLengthPx * x) / depth, center[1] - (focalLengthPx * y) / depth];
  }

  return {
    pose,
    widthPx,
    heightPx,
    focalLengthPx,
    center,
    projectPoint: (point) => {
      const viewPoint = transformToView(point);
      return isInFront(viewPoint) ? applyPerspective(viewPoint) : null;
    },
    projectPolygon: (points) => clipToNearPlane(points.map(transformToView)).map(applyPerspective),
  };
}

function isInFront(viewPoint: Vector3): boolean {
  return viewPoint[2] >= NEAR_PLANE_CM;
}

/** Sutherland-Hodgman clipping against one plane. */
function clipToNearPlane(viewPoints: readonly Vector3[]): Vector3[] {
  const clippedPoints: Vector3[] = [];
  viewPoints.forEach((point, index) => {
    const previous = viewPoints.at(index - 1) ?? point;
    if (isInFront(previous) !== isInFront(point)) {
      const fraction = (NEAR_PLANE_CM - previous[2]) / (point[2] - previous[2]);
      clippedPoints.push(interpolateVectors(previous, point, fraction));
    }
    if (isInFront(point)) clippedPoints.push(point);
  });
  return clippedPoints;
}
