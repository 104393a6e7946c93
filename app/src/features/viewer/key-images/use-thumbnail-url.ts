import { viewerRoutes, type KeyImage } from '@tele/contract/viewer';
import { useEffect, useState } from 'react';
import { useSession } from '../../../sync/hooks';

export function useThumbnailUrl(keyImage: KeyImage): string | undefined {
  const { api } = useSession();
  const [url, setUrl] = useState<string>();
  useEffect(() => {
    api.callRoute(viewerRoutes.renderKeyImage, { keyImage }).then(
      ({ dataUrl }) => setUrl(dataUrl),
      () => setUrl(undefined),
    );
  }, [api, keyImage]);
  return url;
}
