import type { NewReply } from '@tele/contract/requests';
import type { ReactNode } from 'react';
import { KeyImageLink } from './KeyImageLink';

export function ReplyKeyImages({ reply }: { reply: NewReply }): ReactNode {
  return reply.keyImages.map((keyImage) => <KeyImageLink key={keyImage.id} keyImage={keyImage} />);
}
