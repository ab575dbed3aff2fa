export const MAX_NAME_LENGTH = 60;
export const MAX_TEXT_LENGTH = 200;

/** In metres. Holds any map projection's coordinates, zone prefix included. */
export const MAX_COORDINATE = 1e8;

/** In metres. Both apply to the magnitude of a height. */
export const MIN_HEIGHT = 0.001;
export const MAX_HEIGHT = 1000;

/** In metres. */
export const MIN_GRID_SPACING = 0.001;
export const MAX_GRID_SPACING = 100;

export const MIN_SCALE_FACTOR = 0.001;
export const MAX_SCALE_FACTOR = 1000;

/** The number of elements that one linear array can add. */
export const MAX_ARRAY_ELEMENT_COUNT = 1000;

/** In metres. */
export const MIN_WALL_LENGTH = 0.01;
export const MIN_WALL_THICKNESS = 0.01;
export const MAX_WALL_THICKNESS = 5;
export const MIN_OPENING_SIZE = 0.05;
export const MAX_OPENING_SIZE = 50;
export const MAX_FURNITURE_SIZE = 20;

/** The unit of every limit on the size of a file. */
export const BYTES_PER_MEGABYTE = 1024 * 1024;
