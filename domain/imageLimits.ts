/** Skia cannot report the GPU's texture limit, and Metal can crash above this. */
export const MAX_IMAGE_SIDE_PX = 8192;
