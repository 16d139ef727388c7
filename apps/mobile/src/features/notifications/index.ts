export * from './NotificationBell';
export * from './NotificationsOffBanner';
