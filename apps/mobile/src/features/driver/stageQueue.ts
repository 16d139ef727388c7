import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAdapters, type Unsubscribe } from '../../adapters';
import { hasErrorCode, isTransientError } from '../../api/ApiError';
import { sendJson } from '../../api/client';
import { getErrorMessage } from '../../api/errorMessages';
import { uploadPhoto } from '../../api/media';
import { socket } from '../../api/socket';
import type { Schemas } from '../../api/types';
import { createSerialTask } from '../../lib/createSerialTask';
import { createUserStore } from '../../stores/createUserStore';
import { showToast } from '../../ui';
import { refreshJobs, storeJob } from './queries';
import { stageLabels, type Stage } from './stages';

export const STAGE_RETRY_INTERVAL_MS = 15_000;
export const SLOW_SEND_MS = 3000;

interface StageChange {
  bookingId: string;
  status: Stage;
  /** The local file of a proof photo. `proofPhotoUrl` is set once it is uploaded. */
  proofPhotoUri?: string;
  proofPhotoUrl?: string;
}

interface StageQueueState {
  /** Oldest first. The server ignores a repeat of the current stage, so a retry applies it once. */
  changes: StageChange[];
  /** An attempt has failed or is slow, and the queue has not emptied since. */
  isStalled: boolean;
  /** The last change that the server refused, in the driver's words. */
  refusal?: { bookingId: string; message: string };
}

export const useStageQueue = createUserStore<StageQueueState>('stageQueue', AsyncStorage, {
  changes: [],
  isStalled: false,
});

function isSameChange(a: StageChange, b: StageChange): boolean {
  return a.bookingId === b.bookingId && a.status === b.status;
}

/** False after sign-out, which empties the queue while a request may be under way. */
function isQueued(change: StageChange): boolean {
  return useStageQueue.getState().changes.some((other) => isSameChange(other, change));
}

async function uploadProofPhoto(change: StageChange, localUri: string): Promise<void> {
  const proofPhotoUrl = await uploadPhoto(localUri);
  await useStageQueue.setState(({ changes }) => ({
    changes: changes.map((other) =>
      isSameChange(other, change) ? { ...other, proofPhotoUrl } : other,
    ),
  }));
}

async function sendChange(change: StageChange): Promise<void> {
  const { bookingId, status, proofPhotoUrl } = change;
  const path = `/bookings/${bookingId}/status`;
  const job = await sendJson<Schemas['Booking']>('post', path, { status, proofPhotoUrl });
  if (!isQueued(change)) return;
  storeJob(job);
  await useStageQueue.setState(({ changes }) => ({
    changes: changes.filter((other) => !isSameChange(other, change)),
  }));
}

/** The job's later changes depend on the refused one, so they go with it. */
async function discardRefusedChange(
  { bookingId, status }: StageChange,
  error: unknown,
): Promise<void> {
  const message = `“${stageLabels[status]}” wasn’t saved. ${getErrorMessage(error)}`;
  await useStageQueue.setState(({ changes }) => ({
    changes: changes.filter((other) => other.bookingId !== bookingId),
    refusal: { bookingId, message },
  }));
  getAdapters().system.playHaptic('error');
  showToast(message, 'error');
  void refreshJobs();
}

function updateStalledState(): void {
  void useStageQueue.setState(({ changes }) => ({ isStalled: changes.length > 0 }));
}

async function sendChanges(): Promise<void> {
  for (;;) {
    const [change] = useStageQueue.getState().changes;
    if (!change) return;
    try {
      if (change.proofPhotoUri && !change.proofPhotoUrl)
        await uploadProofPhoto(change, change.proofPhotoUri);
      else await sendChange(change);
    } catch (error) {
      if (!isQueued(change)) continue;
      if (isTransientError(error) || hasErrorCode(error, 'rate_limited')) return;
      await discardRefusedChange(change, error);
    }
  }
}

export const flushStageQueue = createSerialTask(async () => {
  if (useStageQueue.getState().changes.length === 0) return;
  // On a dead connection, a request takes long to fail.
  const timer = setTimeout(updateStalledState, SLOW_SEND_MS);
  await sendChanges();
  clearTimeout(timer);
  updateStalledState();
});

export function enqueueStageChange(change: StageChange): void {
  if (isQueued(change)) return;
  void useStageQueue.setState(({ changes }) => ({
    changes: [...changes, change],
    refusal: undefined,
  }));
  void flushStageQueue();
}

/** Sends the stored queue, and retries on every connection and at an interval. */
export function startStageQueue(): Unsubscribe {
  void Promise.resolve(useStageQueue.persist.rehydrate()).then(flushStageQueue);
  const timer = setInterval(flushStageQueue, STAGE_RETRY_INTERVAL_MS);
  const unsubscribe = socket.subscribe('connected', flushStageQueue);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
