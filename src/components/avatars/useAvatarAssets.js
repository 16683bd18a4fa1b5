import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../global/services.js';
import { BUNDLED_AVATAR_FILES } from './bundledAvatarFiles.js';
import { loadAvatarAssets } from './loadAvatarAssets.js';

/**
 * Loads the bundled avatar meshes and animation, once for all callers.
 *
 * @returns {{ avatarAssets: import('./loadAvatarAssets.js').AvatarAssets | null, error: Error | null, retry: () => void }}
 */
export function useAvatarAssets() {
  const { files } = useServices();
  const { data, error, refetch } = useQuery({
    queryKey: ['avatarAssets'],
    queryFn: () =>
      loadAvatarAssets((assetName) => files.readBundledFile(BUNDLED_AVATAR_FILES[assetName])),
    staleTime: 'static',
    gcTime: Infinity,
    structuralSharing: false,
  });
  return { avatarAssets: data ?? null, error, retry: refetch };
}
