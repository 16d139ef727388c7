/** Invalidating a key also invalidates the keys that extend it. */
export const queryKeys = {
  config: ['config'],
  me: ['me'],
  deletionPreview: ['deletionPreview'],
  notificationSettings: ['notificationSettings'],
  notifications: ['notifications'],
  notificationList: ['notifications', 'list'],
  unreadNotificationCount: ['notifications', 'unreadCount'],
  places: ['places'],
  prices: ['prices'],
  cards: ['cards'],
  subscriptions: ['subscriptions'],
  wallet: ['wallet'],
  walletTransactions: ['wallet', 'transactions'],
  payments: ['payments'],
  payment: (paymentId: string): string[] => ['payments', paymentId],
  bookings: ['bookings'],
  bookingList: (scope: 'current' | 'past'): string[] => ['bookings', 'list', scope],
  jobs: ['bookings', 'jobs'],
  bookingDetails: ['bookings', 'detail'],
  booking: (bookingId: string): string[] => ['bookings', 'detail', bookingId],
  problemReports: (bookingId: string): string[] => ['bookings', 'problemReports', bookingId],
  tracking: (bookingId: string): string[] => ['tracking', bookingId],
  messages: (bookingId: string): string[] => ['messages', bookingId],
  driver: ['driver'],
  earnings: ['driver', 'earnings'],
  /** Quotes, searches and routes, which are never stored for offline use. */
  lookup: (path: string, params: unknown): unknown[] => ['lookup', path, params],
  photoUpload: ['photoUpload'],
} as const;

/** Leaves out the past list, whose refetch costs one request per loaded page. */
export const OPEN_BOOKING_KEYS = [
  queryKeys.bookingList('current'),
  queryKeys.jobs,
  queryKeys.bookingDetails,
];
