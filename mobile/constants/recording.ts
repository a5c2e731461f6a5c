/** Android writes an unplayable file when a recording is stopped right after its start. */
export const MIN_RECORDING_DURATION_S = 1;
