import { isFinalStatus } from '@tele/contract/requests';
import Pin from 'lucide-react-native/icons/pin';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useStrings } from '../../../i18n/language';
import { useAsyncAction } from '../../../runtime/use-async-action';
import { useRow, useSession } from '../../../sync/hooks';
import { Banner } from '../../../ui/Banner';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Layout';
import { replyDraftTable } from '../../requests/case/reply-drafts';
import type { CaseData } from '../../requests/case/use-case';
import { viewerStrings } from '../strings';
import { savePinnedKeyImages, usePinnedKeyImages } from './key-images';
import { KeyImageLink } from './KeyImageLink';

/** The key images of the reply that is being written. */
export function PinnedKeyImages({ request }: CaseData): ReactElement {
  const session = useSession();
  const strings = useStrings(viewerStrings);
  const keyImages = usePinnedKeyImages(request.id);
  const removal = useAsyncAction((keyImageId: string) => {
    const remaining = keyImages.filter(({ id }) => id !== keyImageId);
    return savePinnedKeyImages(session, request.id, remaining);
  });

  return (
    <>
      {keyImages.map((keyImage) => (
        <Row key={keyImage.id}>
          <KeyImageLink keyImage={keyImage} />
          <IconButton
            label={strings.removeKeyImage(keyImage.frameIndex + 1)}
            icon={X}
            onPress={() => removal.run(keyImage.id)}
          />
        </Row>
      ))}
      <Banner tone="danger" message={removal.errorMessage} />
    </>
  );
}

/** Says where the pinned images went, until a reply is started. */
export function PinnedKeyImagesBanner({ request, record }: CaseData): ReactNode {
  const strings = useStrings(viewerStrings);
  const pinnedCount = usePinnedKeyImages(request.id).length;
  const isComposing = useRow(replyDraftTable, request.id) !== undefined;
  if (pinnedCount === 0 || isComposing || (record && isFinalStatus(record.status))) return null;
  return <Banner tone="success" icon={Pin} message={strings.pinned(pinnedCount)} />;
}
