import { fileURLToPath } from 'node:url';

// This file is one folder deep both as source and in the bundle, so the same paths serve both.
const beside = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export const migrationsDir = beside('../migrations');
export const builtWebDir = beside('../../web/dist');
