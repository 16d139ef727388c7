import type { Schemas } from '@soako/mobile/src/api/types';
import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { SAMPLE_PHOTO } from './paths';
import type { TestServer } from './TestServer';

export const OSU = { lat: 5.556, lng: -0.182 };

const STAGES = ['assigned', 'en_route', 'arrived', 'in_progress', 'completed'] as const;

/** Arranges data, and plays the side of a booking that has no browser, through the API. */
export class ApiUser {
  constructor(
    private readonly server: TestServer,
    readonly session: Schemas['Session'],
  ) {}

  get id() {
    return this.session.user.id;
  }

  sendRequest<Result>(method: string, path: string, body?: object) {
    return this.server.sendRequest<Result>(method, path, body, {
      Authorization: `Bearer ${this.session.token}`,
      'Idempotency-Key': randomUUID(),
    });
  }

  async uploadPhoto() {
    const form = new FormData();
    form.append('file', new Blob([await readFile(SAMPLE_PHOTO)]), 'house.jpg');
    return (await this.sendRequest<Schemas['Media']>('POST', '/media', form)).url;
  }

  savePlace(overrides: Partial<Schemas['PlaceInput']> = {}) {
    return this.sendRequest<Schemas['Place']>('POST', '/places', {
      ...OSU,
      label: 'Home',
      addressText: 'Anumansa Street, Osu',
      landmark: 'Blue gate, opposite the pharmacy',
      ...overrides,
    });
  }

  async getBalance() {
    return (await this.sendRequest<Schemas['Wallet']>('GET', '/wallet')).balanceGhs;
  }

  /** Moves the clock past the dev gateway's delay, and returns the settled payment. */
  async waitForPayment(paymentId: string) {
    const getPayment = () => this.sendRequest<Schemas['Payment']>('GET', `/payments/${paymentId}`);
    await this.server.advanceClock({ seconds: 5 });
    await expect.poll(async () => (await getPayment()).status).toBe('succeeded');
    return getPayment();
  }

  async fundWallet(amountGhs: string) {
    const { payment } = await this.sendRequest<Schemas['TopUpResult']>('POST', '/wallet/top-ups', {
      amountGhs,
      payment: { method: 'momo', phone: '0240000001', network: 'mtn' },
    });
    await this.waitForPayment(payment.id);
  }

  /** Books a small rubbish pickup at the default place from the wallet, unless overridden. */
  async createBooking(driver: ApiUser, overrides: Partial<Schemas['CheckoutRequest']> = {}) {
    const places = await this.sendRequest<Schemas['PlacePage']>('GET', '/places');
    const { payment = { method: 'wallet' }, ...request } = {
      service: 'rubbish',
      details: { size: 'small' },
      placeId: overrides.location ? undefined : places.items[0].id,
      ...overrides,
    };
    const quote = await this.sendRequest<Schemas['Quote']>('POST', '/quotes', request);
    const result = await this.sendRequest<Schemas['CheckoutResult']>('POST', '/checkouts', {
      ...request,
      payment,
      driverId: driver.id,
      expectedTotalGhs: quote.totalGhs,
    });
    if (result.booking) return result.booking;
    return this.getBooking((await this.waitForPayment(result.payment.id)).bookingId!);
  }

  getBooking(bookingId: string) {
    return this.sendRequest<Schemas['Booking']>('GET', `/bookings/${bookingId}`);
  }

  reportPosition(position: Schemas['Position']) {
    return this.sendRequest('POST', '/driver/locations', {
      ...position,
      at: this.server.getTime(),
    });
  }

  /** Takes a job through every remaining stage up to `status`. */
  async advanceBooking(bookingId: string, status: (typeof STAGES)[number]) {
    const current = await this.getBooking(bookingId);
    const currentIndex = STAGES.findIndex((stage) => stage === current.status);
    for (const stage of STAGES.slice(currentIndex + 1, STAGES.indexOf(status) + 1)) {
      const needsProof = stage === 'completed' && current.service === 'contactless';
      await this.sendRequest('POST', `/bookings/${bookingId}/status`, {
        status: stage,
        proofPhotoUrl: needsProof ? await this.uploadPhoto() : undefined,
      });
    }
  }
}
