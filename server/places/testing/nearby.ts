import type { NearbyFacility } from '#domain/places/facilities';
import type { Point } from '#domain/places/geo';
import type { Places } from '../places';

export const TRURO: Point = { lat: 50.263, lon: -5.051 };

export const nearest = (places: Places, point: Point, kind: string): NearbyFacility | undefined =>
  places.surroundingsOf(point).facilities.find(({ category }) => category === kind);
