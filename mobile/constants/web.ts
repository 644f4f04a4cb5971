/** Where the server mounts the web app. */
export const WEB_BASE = '/app';
