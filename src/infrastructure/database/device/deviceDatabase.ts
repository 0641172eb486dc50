import { createDatabase } from '../sql/database';
import { expoFiles } from './expoFiles';

export const deviceDatabase = createDatabase(expoFiles);
