export const METRO_PORT = 8081;
export const PREVIEW_URL = `http://localhost:${METRO_PORT}`;
