export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;
export const MAX_PASSWORD_ATTEMPTS = 5;
export const ACCOUNT_LOCK_SECONDS = 15 * 60;
export const VERIFICATION_CODE_LENGTH = 6;

export const MAX_DISPLAY_NAME_LENGTH = 64;
export const MIN_USERNAME_LENGTH = 3;
export const MAX_USERNAME_LENGTH = 32;
export const MAX_CONTACT_MATCH_NUMBERS = 5_000;

export const MAX_MESSAGE_LENGTH = 16_000;
export const MESSAGE_PAGE_SIZE = 50;
/** The server stops counting here. The app shows this count and any above it as "999+". */
export const MAX_UNREAD_COUNT = 1_000;
export const MAX_JSON_BODY_BYTES = 1_000_000;
