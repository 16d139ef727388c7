import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import * as z from 'zod/mini';
import { sendJson } from '../../api/client';
import { getItems } from '../../api/pagination';
import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import { limitCharacters } from '../../lib/validation';
import type { IconName } from '../../ui';

export const MAX_NOTE_CHARACTERS = 1000;

export const reasonOptions: Record<Schemas['ProblemReason'], { title: string; icon: IconName }> = {
  driver_did_not_come: { title: 'The driver didn’t come', icon: 'time' },
  job_incomplete: { title: 'The job wasn’t finished', icon: 'construct' },
  damage: { title: 'Something was damaged', icon: 'warning' },
  wrong_charge: { title: 'I was charged wrongly', icon: 'cash' },
  driver_conduct: { title: 'The driver behaved badly', icon: 'person' },
  other: { title: 'Something else', icon: 'ellipsis-horizontal' },
};

export const REASONS = Object.keys(reasonOptions) as Schemas['ProblemReason'][];

export const problemReportSchema = z
  .object({
    reason: z.enum(REASONS, 'Choose what went wrong.'),
    note: z.string().check(z.trim(), limitCharacters(MAX_NOTE_CHARACTERS)),
    photoUrl: z.pipe(
      z.string(),
      z.transform((url) => url || undefined),
    ),
  })
  .check(
    z.refine(({ reason, note }) => reason !== 'other' || note !== '', {
      path: ['note'],
      error: 'Tell us what happened.',
    }),
  );

export function useProblemReportsQuery(
  bookingId: string,
): UseQueryResult<Schemas['ProblemReport'][]> {
  return useQuery({
    queryKey: queryKeys.problemReports(bookingId),
    queryFn: () => getItems<Schemas['ProblemReport']>(`/bookings/${bookingId}/problem-reports`),
  });
}

export async function createProblemReport(
  bookingId: string,
  input: Schemas['ProblemReportInput'],
): Promise<void> {
  try {
    await sendJson('post', `/bookings/${bookingId}/problem-reports`, input);
  } finally {
    // A request whose response was lost may still have created the report.
    void queryClient.invalidateQueries({ queryKey: queryKeys.problemReports(bookingId) });
  }
}
