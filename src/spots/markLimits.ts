/** The server enforces the same limits. */
export const MAX_NAME_LENGTH = 60;
export const MAX_DEPTH_M = 11_000;
