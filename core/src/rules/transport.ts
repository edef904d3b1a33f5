/** Every API response carries the server's clock here, so a phone with a wrong clock shows deadlines right. */
export const SERVER_TIME_HEADER = 'x-server-time';

/** The WebSocket close code for a token that is missing, wrong or signed out. */
export const SOCKET_SIGNED_OUT = 4401;
