import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** The preview serves this directory at "/". */
export const ASSETS_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/assets');

export const BANK_DIRECTORY = path.join(ASSETS_DIRECTORY, 'samples');

export const DOWNLOAD_CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/downloads');

export const LICENSE_FILE_NAME = 'LICENSE';
