export { requestAlertPermissionOnce } from './alertDelivery';
export * from './NotificationBell';
export * from './NotificationsOffBanner';
