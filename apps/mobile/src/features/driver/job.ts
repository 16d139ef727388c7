import type { Schemas } from '../../api/types';
import { parsePesewas } from '../../lib/money';
import type { Coordinates } from '../../lib/geo';

type Booking = Schemas['Booking'];

export function isCashJob(job: Booking): boolean {
  return job.payment.method === 'cash' && parsePesewas(job.totalGhs) > 0;
}

/** The drop point once a load is on board, otherwise the job's location. */
export function getDestination({ status, location, dropLat, dropLng }: Booking): Coordinates {
  return status === 'in_progress' && dropLat !== undefined && dropLng !== undefined
    ? { lat: dropLat, lng: dropLng }
    : { lat: location.lat, lng: location.lng };
}
