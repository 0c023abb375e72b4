export const CODE_LIFETIME_MINUTES = 5;
export const CODE_RESEND_INTERVAL_SECONDS = 60;
export const MAX_ATTEMPTS_PER_CODE = 5;
/** For one phone number. */
export const MAX_CODES_PER_HOUR = 5;
/** For one phone number, across its codes. */
export const MAX_WRONG_ATTEMPTS_PER_DAY = 20;
export const SESSION_IDLE_TIMEOUT_DAYS = 30;
