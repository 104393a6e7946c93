import { requestRoutes } from '@tele/contract/requests';
import { sql } from 'kysely';
import { MAX_PATIENT_CANDIDATES } from '../../server/src/requests/patient-search';
import { startRegion } from '../support/region';
import { buildPatient, sendRequest } from '../support/requests';
import { signIn } from '../support/user-client';

let region, gp;

beforeAll(async () => {
  region = await startRegion();
  await sql`
    insert into patients (id, author_id, establishment_id, last_name, first_name, birth_date, sex,
      is_provisional, search_text)
    select gen_random_uuid(), ${region.userIds.nurse}, ${region.establishmentIds.practice},
      'Martin', 'Alex', '1960-01-01', 'U', false, 'martin alex'
    from generate_series(0, ${MAX_PATIENT_CANDIDATES})
  `.execute(region.db);
  gp = await signIn(region, 'gp');
  for (const lastName of ['Martin', 'Ng', 'Andrianampoinimerina', 'Παπαδόπουλος']) {
    const { id } = await sendRequest(region, gp, { patient: buildPatient({ lastName }) });
    await gp.sendCommand(requestRoutes.cancelRequest, { requestId: id });
  }
});
afterAll(() => region.stop());

test.each([
  { reason: 'too common', search: 'Martin' },
  { reason: 'too short', search: 'Ng' },
])('history finds a name that is $reason for the index', async ({ search }) => {
  const input = { mailbox: 'sent', search };

  const { requests } = await gp.callRoute(requestRoutes.listFinishedRequests, input);

  expect(requests.map((request) => request.patient.lastName)).toEqual([search]);
});

test.each([
  { search: 'poini', expectedName: 'Andrianampoinimerina' },
  { search: 'ina', expectedName: 'Andrianampoinimerina' },
  { search: 'andrianampoinimerina', expectedName: 'Andrianampoinimerina' },
  { search: 'παδοπ', expectedName: 'Παπαδόπουλος' },
])('history finds "$search" anywhere in $expectedName', async ({ search, expectedName }) => {
  const input = { mailbox: 'sent', search };

  const { requests } = await gp.callRoute(requestRoutes.listFinishedRequests, input);

  expect(requests.map((request) => request.patient.lastName)).toEqual([expectedName]);
});
