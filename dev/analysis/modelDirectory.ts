import path from 'node:path';

export const MODEL_DIRECTORY = path.join(__dirname, '../../functions/models');
