// A browser has no local notifications, so every nudge becomes an in-app banner.

export const askForNotifications = async () => false;

export const showNudge = async () => false;

export const onNudgeOpened = () => () => {};

export const clearNotifications = async () => {};
