/** A phone needs nothing here, because the app's files are already installed. */
export function prepareOfflineStart() {}
