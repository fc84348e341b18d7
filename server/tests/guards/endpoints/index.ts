import { ACCOUNT_ENDPOINTS } from "./accounts";
import { CHAT_ENDPOINTS } from "./chats";
import { PERSONAL_ENDPOINTS } from "./personal";
import { ROOM_ENDPOINTS } from "./rooms";

/**
 * Every route, as "METHOD /path", and every socket event. A row has the expected `access` by actor and, where needed,
 * a `fixture`, `headers` and a valid `input`: a value, or a function of the fixture's result and the actors.
 */
export const ENDPOINTS = { ...ACCOUNT_ENDPOINTS, ...CHAT_ENDPOINTS, ...ROOM_ENDPOINTS, ...PERSONAL_ENDPOINTS };
