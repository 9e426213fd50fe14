/** Admits the full-resolution output of a 64-megapixel camera (9280 x 6944). */
export const MAX_PIXEL_COUNT = 65e6;

/** Resident memory limit of one extraction process. */
export const MAX_PROCESS_BYTES = 600e6;
