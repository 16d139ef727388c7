import { getRemainingRoute } from './remainingRoute';

test('the route starts at the driver and omits the corners behind', () => {
  const nextCorner = { lat: 5.55, lng: -0.18 };
  const destination = { lat: 5.54, lng: -0.18 };
  const route = [{ lat: 5.56, lng: -0.19 }, { lat: 5.55, lng: -0.19 }, nextCorner, destination];
  const position = { lat: 5.5501, lng: -0.188 };

  expect(getRemainingRoute(route, position)).toEqual([position, nextCorner, destination]);
});
