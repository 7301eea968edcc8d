export function requestPushPermission(): void {}
