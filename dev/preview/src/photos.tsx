import type { CameraAdapter, CameraViewProps, PhotoAdapter } from '@soako/mobile/src/adapters';
import { useEffect, useImperativeHandle, type ReactElement } from 'react';
import { createPermissionAdapter } from './permissions';

const HOUSE_PICTURE = `data:image/svg+xml,${encodeURIComponent(`<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600" viewBox="0 0 80 60">
  <path d="M0 0h80v60H0z" fill="#8FC1E8"/><circle cx="69" cy="22" r="12" fill="#3F8F55"/>
  <path d="M15 22h44v20H15z" fill="#F3E3C3"/><path d="M10 23l27-13 27 13z" fill="#A8432F"/>
  <path d="M21 26h8v6h-8zM45 26h8v6h-8z" fill="#3B5468"/><path d="M0 36h80v16H0z" fill="#E6C78F"/>
  <path d="M26 34h24v18H26z" fill="#2563EB"/><path d="M0 52h80v8H0z" fill="#B5774A"/>
</svg>`)}`;

function DrawnCameraView({ ref, onReady }: CameraViewProps): ReactElement {
  useImperativeHandle(ref, () => ({ takePhoto: async () => HOUSE_PICTURE }));
  useEffect(onReady, [onReady]);
  return (
    <img
      src={HOUSE_PICTURE}
      alt="Camera view"
      style={{ flex: 1, minHeight: 0, objectFit: 'contain' }}
    />
  );
}

export const camera: CameraAdapter = {
  ...createPermissionAdapter('camera'),
  CameraView: DrawnCameraView,
};

export const photos: PhotoAdapter = {
  pickFromGallery: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'image/*',
      });
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        resolve(file ? URL.createObjectURL(file) : null);
      };
      input.click();
    }),

  async resizeToJpeg(uri, maxDimension) {
    const image = Object.assign(new Image(), { src: uri });
    await image.decode();
    const scale = Math.min(1, maxDimension / Math.max(image.width, image.height));
    const canvas = Object.assign(document.createElement('canvas'), {
      width: image.width * scale,
      height: image.height * scale,
    });
    canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
    return canvas.toDataURL('image/jpeg', 0.7);
  },

  async createUploadBody(jpegUri) {
    const body = new FormData();
    body.append('file', await (await fetch(jpegUri)).blob(), 'photo.jpg');
    return body;
  },
};
