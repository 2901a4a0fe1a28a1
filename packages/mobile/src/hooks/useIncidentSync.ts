export function useIncidentSync(): void {}
