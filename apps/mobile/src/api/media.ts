import { useIsMutating } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';
import { getAdapters } from '../adapters';
import { isTransientError } from './ApiError';
import { api, getAuthorizationHeaders } from './client';
import { queryKeys } from './queryKeys';
import type { Schemas } from './types';

const MAX_PHOTO_DIMENSION = 1280;
const MAX_UPLOAD_ATTEMPTS = 3;
const UPLOAD_TIMEOUT_MS = 45_000;

/** Resizes and uploads a local photo, with two retries, and returns its URL. */
export async function uploadPhoto(localUri: string): Promise<string> {
  const { photos } = getAdapters();
  const body = await photos.createUploadBody(
    await photos.resizeToJpeg(localUri, MAX_PHOTO_DIMENSION),
  );
  for (let attempt = 1; ; attempt++) {
    try {
      const response = await api.postForm<Schemas['Media']>('/media', body, {
        timeout: UPLOAD_TIMEOUT_MS,
      });
      return response.data.url;
    } catch (error) {
      if (attempt === MAX_UPLOAD_ATTEMPTS || !isTransientError(error)) throw error;
    }
  }
}

/** Whether a PhotoField is uploading, so that a form can wait for its photo. */
export function useIsUploadingPhoto(): boolean {
  return useIsMutating({ mutationKey: queryKeys.photoUpload }) > 0;
}

/** `url` is a path on the API server, so the token goes to no other host. */
export function getPhotoSource(url: string, size: 'thumbnail' | 'full'): ImageSource {
  return {
    uri: `${getAdapters().network.apiUrl}${url}?size=${size}`,
    headers: getAuthorizationHeaders(),
  };
}
