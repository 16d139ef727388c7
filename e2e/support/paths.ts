import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/preview/dist');
export const SERVER_BINARY = path.join(ROOT_DIRECTORY, 'e2e/dist/dev-server');
export const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
export const SAMPLE_PHOTO = path.join(__dirname, 'house.jpg');
