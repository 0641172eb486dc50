export const DATABASE_NAME = 'tracker';
