/** A phone app is on the device already. */
export async function keepOffline(): Promise<void> {}
