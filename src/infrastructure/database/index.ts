import { deviceDatabase } from './device/deviceDatabase';
import type { Repository } from './repository.types';
import { createSqlRepository } from './sql/sqlRepository';

export type * from './repository.types';

export const repository: Repository = createSqlRepository(deviceDatabase);
