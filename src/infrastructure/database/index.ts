import { deviceDatabase } from './device/deviceDatabase';
import { createSqlRepository, type Repository } from './sql/sqlRepository';

export { TOPICS, type Topic } from './changes';
export type { RecordCounts } from './records';
export type { AthleteOverview } from './sql/people';
export type { LiftingSession, SessionWords } from './sql/sessionLookups';
export type { Repository };

export const repository: Repository = createSqlRepository(deviceDatabase);
