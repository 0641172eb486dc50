/** What the platform needs around the database. A phone runs one copy of the app and never evicts its files. */
export const storageHost = {
  /** Makes the storage ours to open, with room for this many databases. Rejects with a `StorageFault`. */
  claim: async (_databases: number): Promise<void> => {},
  /** Resolves once nobody else holds the storage. */
  whenFree: async (): Promise<void> => {},
  /** Gets ready for another try after the database would not open. */
  restart: (): void => {},
  /** Whether the system has promised not to clear the data when it runs short of space. */
  isPersistent: async (): Promise<boolean> => true,
};
