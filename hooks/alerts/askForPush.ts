export function askForPush(): void {}
