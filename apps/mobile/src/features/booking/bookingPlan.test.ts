import { buildPlace } from '../../../test/builders';
import { buildPlan, buildPriceRequest } from './bookingPlan';

const HOME = buildPlace();
const KANESHIE = { lat: 5.57, lng: -0.235, addressText: 'Kaneshie' };

test('presets a small pickup at the default place', () => {
  const places = [buildPlace({ id: 'place-2', isDefault: false }), HOME];
  expect(buildPriceRequest(buildPlan('rubbish', {}, places))).toEqual({
    service: 'rubbish',
    details: { size: 'small' },
    placeId: HOME.id,
  });
});

test('presets no pickup point for towing', () => {
  expect(buildPlan('towing', {}, [HOME]).pickup).toBeUndefined();
});

test('uses the address of a deleted place as a one-off location', () => {
  const plan = buildPlan('sewage', { pickup: { ...KANESHIE, placeId: 'deleted' } }, [HOME]);
  expect(buildPriceRequest(plan)).toEqual({
    service: 'sewage',
    details: { tankSize: 'small' },
    location: KANESHIE,
  });
});

test('has no price request for a trip without a drop point', () => {
  expect(buildPriceRequest(buildPlan('cargo', {}, [HOME]))).toBeUndefined();
});

test('leaves a description out of the price request', () => {
  const plan = buildPlan('cargo', { drop: KANESHIE, details: { goodsDescription: 'A fr' } }, [
    HOME,
  ]);
  expect(buildPriceRequest(plan)?.details).toEqual({});
});
