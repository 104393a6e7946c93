import { SECOND_MS } from '@tele/contract/common';
import { MAX_KEY_IMAGES_PER_REPLY, type KeyImage } from '@tele/contract/viewer';
import { isEqual } from 'es-toolkit/predicate';
import { useEffect, useState } from 'react';
import { v4 as generateUuid } from 'uuid';
import { useStrings } from '../../../i18n/language';
import { useErrorFormatter } from '../../../runtime/labels';
import { useSession } from '../../../sync/hooks';
import type { Tone } from '../../../ui/tokens';
import { viewerStrings } from '../strings';
import { savePinnedKeyImages, usePinnedKeyImages } from './key-images';

const NOTICE_DURATION_MS = 4 * SECOND_MS;

interface Pinning {
  pinKeyImage: (view: Omit<KeyImage, 'id'>) => void;
  /** The outcome of the last pin, for a few seconds. */
  notice: { tone: Tone; message: string } | undefined;
}

export function usePinning(requestId: string): Pinning {
  const session = useSession();
  const strings = useStrings(viewerStrings);
  const formatError = useErrorFormatter();
  const pinned = usePinnedKeyImages(requestId);
  const [notice, setNotice] = useState<Pinning['notice']>();

  useEffect(() => {
    const timer = setTimeout(() => setNotice(undefined), NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  function pinKeyImage(view: Omit<KeyImage, 'id'>): void {
    const isPinned = pinned.some((keyImage) => isEqual(keyImage, { ...view, id: keyImage.id }));
    const keyImages = isPinned ? pinned : [...pinned, { ...view, id: generateUuid() }];
    if (keyImages.length > MAX_KEY_IMAGES_PER_REPLY) {
      setNotice({ tone: 'warning', message: strings.pinLimit });
      return;
    }
    savePinnedKeyImages(session, requestId, keyImages).then(
      () => setNotice({ tone: 'success', message: strings.pinned(keyImages.length) }),
      (error: unknown) => setNotice({ tone: 'danger', message: formatError(error) }),
    );
  }

  return { pinKeyImage, notice };
}
