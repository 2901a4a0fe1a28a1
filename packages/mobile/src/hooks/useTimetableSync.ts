export function useTimetableSync(): void {}
