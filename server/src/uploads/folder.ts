import path from 'node:path';

export const uploadsFolder = (dataDir: string): string => path.join(dataDir, 'uploads');
