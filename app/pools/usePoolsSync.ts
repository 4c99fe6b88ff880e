// PLACEHOLDER: the owner replaces this file.
export function usePoolsSync(): void {}
