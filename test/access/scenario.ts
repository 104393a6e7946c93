import type { Route } from '@tele/contract/api';
import type { RequestContent } from '@tele/contract/requests';
import type { TestRegion } from '../support/region';
import type { UserClient } from '../support/user-client';

/** Put it in every private text that a probe creates. No outsider may receive it. */
export const CANARY = 'Zzcanary';

export interface AccessScenario {
  region: TestRegion;
  /** A request of `requester` to the group of `expert`, for a patient named CANARY. */
  request: RequestContent;
  requester: UserClient;
  expert: UserClient;
  /** A clinician of another establishment and another group. */
  outsider: UserClient;
}

/**
 * How an outsider calls one route, aiming at the records of other users.
 * - A status, such as 404: the call must be refused with it.
 * - `ownDataOnly`: the call must succeed, and its response must hold nothing of the scenario.
 */
export interface AccessProbe {
  route: Route;
  expected: number | 'ownDataOnly';
  callAsOutsider(scenario: AccessScenario): Promise<unknown>;
}
