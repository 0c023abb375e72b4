export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 150;
/** Applies to one list, one order and one list search. */
export const MAX_LINE_COUNT = 50;
export const MAX_LINE_QUANTITY = 99;
export const MAX_LIST_COUNT = 100;
export const MAX_LIST_NAME_LENGTH = 60;
export const MAX_FAVOURITE_COUNT = 1000;
export const MAX_LIVE_ORDER_COUNT = 20;
export const MAX_CUSTOMER_NAME_LENGTH = 100;
export const MAX_COMMENT_LENGTH = 300;
export const MAX_UPLOAD_BYTES = 20 * 1024 * 1024;
export const MAX_UPLOAD_ROW_COUNT = 200_000;
/** 10 million roubles, which keeps a price in kopecks within a 32-bit column. */
export const MAX_PRICE_KOPECKS = 1_000_000_000;
