export * from './describeBooking';
export * from './DriverRating';
export * from './priceRules';
export * from './services';
export * from './variants';
