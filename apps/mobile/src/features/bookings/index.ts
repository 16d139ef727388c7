export * from './BookingRow';
export * from './LiveRouteMap';
export * from './status';
export * from './StatusBadge';
export * from './StatusTimeline';
export * from './trackingQuery';
