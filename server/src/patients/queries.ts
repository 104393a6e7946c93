import type { Patient } from '@tele/contract/patients';
import { sql, type RawBuilder } from 'kysely';

/** A subquery for the patient whose id is in `patientIdColumn`, such as `requests.patientId`. */
export function selectPatient(patientIdColumn: `${string}.${string}`): RawBuilder<Patient> {
  return sql<Patient>`(
    select json_build_object(
      'id', patient.id,
      'lastName', patient.last_name,
      'firstName', patient.first_name,
      'birthDate', patient.birth_date,
      'sex', patient.sex,
      'localId', patient.local_id,
      'isProvisional', patient.is_provisional
    )
    from patients as patient where patient.id = ${sql.ref(patientIdColumn)}
  )`;
}
