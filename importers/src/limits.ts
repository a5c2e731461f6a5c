export const MAX_FILE_SIZE_MB = 30;
export const MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MB * 1024 * 1024;
/** For the XML inside an XLSX file, which is held in memory. */
export const MAX_UNZIPPED_SIZE_MB = 100;
export const MAX_UNZIPPED_SIZE_BYTES = MAX_UNZIPPED_SIZE_MB * 1024 * 1024;
export const MAX_ROW_COUNT = 200_000;
/** The precision that Excel keeps. Further digits of a number are lost or are floating point error. */
export const SIGNIFICANT_DIGIT_COUNT = 15;
