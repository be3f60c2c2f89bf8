import type { Me } from '@core/api/account';
import { AVATAR_LIMITS } from '@core/avatars';
import type { UseMutationResult } from '@tanstack/react-query';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { useMeMutation } from '@/features/account';
import { api } from '@/integrations/api';

import { refreshSocial } from '../social-cache';

const UPLOAD_TIMEOUT_MS = 90_000;

/** Opens the system's photo picker. Resolves to null if the user leaves it. */
export async function pickPhoto(): Promise<Blob | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
    quality: 0.9,
  }).catch((cause: unknown) => {
    throw new Error('That file could not be opened. Choose a JPEG, PNG, WebP or GIF picture.', { cause });
  });
  const [photo] = assets ?? [];
  if (!photo) return null;
  const file = photo.file ?? (await (await fetch(photo.uri)).blob());
  if (file.size > AVATAR_LIMITS.megabytes * 1024 * 1024) {
    throw new Error(`That picture is larger than ${AVATAR_LIMITS.megabytes} MB. Choose a smaller one.`);
  }
  return file.slice(0, file.size, photo.mimeType ?? 'image/jpeg');
}

/** Uploads a picture, or with null goes back to the generated avatar. */
export function useAvatarChange(): UseMutationResult<Me, Error, Blob | null> {
  return useMeMutation(async (photo: Blob | null) => {
    await (photo ? api.put('/me/avatar', photo, { timeoutMs: UPLOAD_TIMEOUT_MS }) : api.delete('/me/avatar'));
    void refreshSocial();
    return api.get<Me>('/me');
  });
}
