import type { RefusalCode } from '@tele/contract/archive';

/** An instance that cannot be shown. The message names the cause and holds no patient data. */
export class InstanceRefusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
  ) {
    super(message);
  }
}
