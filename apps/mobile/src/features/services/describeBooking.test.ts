import { describeBooking, listDetailFields } from './describeBooking';
import type { ServiceSelection } from './services';

test.each<[string, ServiceSelection]>([
  ['Small rubbish pickup', { service: 'rubbish', details: { size: 'small' } }],
  ['Large contactless pickup', { service: 'contactless', details: { size: 'large' } }],
  ['Sand, 1 trip', { service: 'supply', details: { item: 'sand', quantity: 1 } }],
  ['Stone, 2 trips', { service: 'supply', details: { item: 'stone', quantity: 2 } }],
  ['Water, 10,000 gallons', { service: 'supply', details: { item: 'water', quantity: 10 } }],
  ['Medium sewage tank', { service: 'sewage', details: { tankSize: 'medium' } }],
  ['Glass debris', { service: 'debris', details: { debrisType: 'glass', size: 'small' } }],
  ['Towing', { service: 'towing', details: { vehicleDescription: 'Corolla' } }],
])('describes a booking as "%s"', (expectedDescription, selection) => {
  expect(describeBooking(selection)).toBe(expectedDescription);
});

test('the size of debris is listed in loads, not bags', () => {
  const actualFields = listDetailFields({
    service: 'debris',
    details: { debrisType: 'home', size: 'small' },
  });

  expect(actualFields).toEqual([
    { label: 'Type', value: 'Home' },
    { label: 'Size', value: 'Small · A tricycle load' },
  ]);
});
