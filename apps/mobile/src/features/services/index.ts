export * from './describeBooking';
export * from './DriverRating';
export * from './services';
export * from './variants';
