import * as z from 'zod/mini';
import { sendJson } from '../../api/client';
import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import { limitCharacters } from '../../lib/validation';

export const MAX_COMMENT_CHARACTERS = 500;

export const STAR_LABELS = ['Very poor', 'Poor', 'Okay', 'Very good', 'Excellent'] as const;

export const reviewSchema = z.object({
  stars: z.number().check(z.minimum(1, 'Tap a star to rate your driver.')),
  comment: z.string().check(z.trim(), limitCharacters(MAX_COMMENT_CHARACTERS)),
});

export function isReviewEditable(review: Schemas['Review'], now: number): boolean {
  return now < Date.parse(review.editableUntil);
}

/** Creates the booking's review, or replaces the one that it has. */
export async function saveReview(
  booking: Schemas['Booking'],
  input: Schemas['ReviewInput'],
): Promise<void> {
  try {
    const method = booking.review ? 'put' : 'post';
    const review = await sendJson<Schemas['Review']>(
      method,
      `/bookings/${booking.id}/review`,
      input,
    );
    queryClient.setQueryData(queryKeys.booking(booking.id), { ...booking, review });
  } finally {
    // After review_exists, the refetched booking turns the next submission into an edit.
    void queryClient.invalidateQueries({ queryKey: queryKeys.bookings });
  }
}
