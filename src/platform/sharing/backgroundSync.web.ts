// A browser runs nothing for a closed tab, and an open one stays connected.

export function defineBackgroundSync(_catchUp: () => Promise<void>): void {}

export async function setBackgroundSync(_isEnabled: boolean): Promise<void> {}
