import type { Professional } from '@tele/contract/directory';
import { sql, type RawBuilder } from 'kysely';

/** Holds for the rows of `users` that can send requests, and be found and written to. */
export const IS_ACTIVE_CLINICIAN = sql<boolean>`(
  users.disabled_at is null and 'clinician' = any(users.roles)
)`;

/** A subquery for the user whose id is in `userIdColumn`, such as `replies.authorId`. */
export function selectProfessional(userIdColumn: `${string}.${string}`): RawBuilder<Professional> {
  return sql<Professional>`(
    select json_build_object(
      'id', professional.id,
      'displayName', professional.display_name,
      'profession', professional.profession,
      'establishmentName', establishments.name
    )
    from users as professional
    join establishments on establishments.id = professional.establishment_id
    where professional.id = ${sql.ref(userIdColumn)}
  )`;
}
