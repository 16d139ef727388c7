import type { Schemas } from '../src/api/types';

const CREATED_AT = '2027-01-10T08:00:00Z';
const OSU = { lat: 5.556, lng: -0.182 };

export function buildUser(overrides: Partial<Schemas['User']> = {}): Schemas['User'] {
  return {
    id: 'customer-1',
    name: 'Ama Boateng',
    email: 'ama@example.com',
    phone: '+233240000001',
    role: 'customer',
    location: OSU,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildPlace(overrides: Partial<Schemas['Place']> = {}): Schemas['Place'] {
  return {
    id: 'place-1',
    label: 'Home',
    ...OSU,
    addressText: 'Anumansa Street, Osu',
    isDefault: true,
    ...overrides,
  };
}

export function buildBooking(overrides: Partial<Schemas['Booking']> = {}): Schemas['Booking'] {
  return {
    id: 'booking-1',
    reference: 'SK7Q2M4X',
    customerId: 'customer-1',
    customer: { name: 'Ama Boateng' },
    driverId: 'driver-1',
    driver: {
      name: 'Kwame Mensah',
      vehicle: 'Aboboyaa',
      numberPlate: 'M 4821-24',
      ratingAvg: 4.9,
      ratingCount: 212,
    },
    service: 'rubbish',
    details: { size: 'small' },
    location: { ...OSU, addressText: 'Anumansa Street, Osu' },
    status: 'pending',
    statusHistory: [{ status: 'pending', at: CREATED_AT }],
    isOfferMoved: false,
    priceGhs: '20.00',
    discountGhs: '0.00',
    totalGhs: '20.00',
    payment: { id: 'payment-1', method: 'wallet', status: 'succeeded' },
    photos: [],
    unreadMessageCount: 0,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildPayment(overrides: Partial<Schemas['Payment']> = {}): Schemas['Payment'] {
  return {
    id: 'payment-1',
    reference: 'PY4M8K2Q',
    purpose: 'top_up',
    method: 'card',
    amountGhs: '50.00',
    status: 'pending',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildCard(overrides: Partial<Schemas['SavedCard']> = {}): Schemas['SavedCard'] {
  return {
    id: 'card-1',
    brand: 'visa',
    last4: '4081',
    expiryMonth: 12,
    expiryYear: 2099,
    isDefault: true,
    ...overrides,
  };
}

export function buildDriver(overrides: Partial<Schemas['Driver']> = {}): Schemas['Driver'] {
  return {
    verified: true,
    online: true,
    vehicle: 'Aboboyaa',
    services: ['rubbish'],
    ratingAvg: 4.9,
    ratingCount: 212,
    ...overrides,
  };
}
