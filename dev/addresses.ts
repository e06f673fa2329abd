export const SERVER_PORT = 3000;
export const METRO_PORT = 8081;
export const PREVIEW_PORT = 8090;

export const SERVER_URL = `http://localhost:${SERVER_PORT}`;
export const METRO_URL = `http://localhost:${METRO_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
