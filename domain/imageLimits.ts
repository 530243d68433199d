/** The longest image side that the phone's GPU is known to accept. */
export const MAX_IMAGE_SIDE_PX = 8192;
