import { z } from 'zod';
import type { Row } from '../core/collection';

export const PHOTO_LIMITS = { bytes: 10 * 1024 * 1024, pixels: 50_000_000, longestSide: 1600 } as const;

const ADDRESS = '/media/';
const NOT_A_PATH = 'Give the path that POST /media answered with.';

export const photoPath = z
  .string(NOT_A_PATH)
  .regex(new RegExp(`^${ADDRESS}[0-9a-f-]{36}$`), NOT_A_PATH)
  .nullable();

export const pathOfPhoto = (id: string): string => ADDRESS + id;
export const idOfPhoto = (path: string): string => path.slice(ADDRESS.length);

/** A record that can have a photo. */
export interface Pictured extends Row {
  householdId: string;
  photoPath: string | null;
}
