/** Text limits count Unicode code points. */
export const MAX_SHORT_TEXT_LENGTH = 200;
export const MAX_LONG_TEXT_LENGTH = 2_000;

export const MAX_DEFECT_COUNT = 300;
export const MAX_QUANTITY = 999;
export const MAX_CARTON_COUNT = 100_000;
export const MAX_CHECK_COUNT = 50;
export const MAX_READING_COUNT = 50;

/** For one defect or one check. */
export const MAX_PHOTO_COUNT = 10;
export const MAX_GENERAL_PHOTO_COUNT = 50;

/** For saving a form. Carton numbers and export rows can take a record past it. */
export const MAX_RECORD_BYTE_COUNT = 1_500_000;

/** For restoring a record. Android stores a value above 2 MiB but cannot read it back. */
export const MAX_RESTORED_RECORD_BYTE_COUNT = 2_000_000;
