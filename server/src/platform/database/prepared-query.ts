import type { CompiledQuery, Kysely } from 'kysely';
import { computeSha256 } from '../crypto';
import type { Tables } from './tables';

type Database = Kysely<Tables>;

/** A query builder or an `sql` template. */
interface CompilableQuery<Row> {
  compile(db: Database): CompiledQuery<Row>;
}

class Placeholder {
  constructor(readonly field: PropertyKey) {}
}

const statementNamesBySql = new Map<string, string>();

/**
 * For a query that runs on most requests. It is compiled once for each process, and parsed and
 * planned once for each connection: those steps take longer than running it.
 *
 * `buildQuery` receives placeholders, which it may pass on as SQL values but not inspect. It must
 * name its columns, because a prepared `select *` fails after a migration adds one.
 */
export function prepareQuery<Input extends object, Row>(
  buildQuery: (db: Database, placeholders: Input) => CompilableQuery<Row>,
): (db: Database, input: Input) => Promise<Row[]> {
  let template: CompiledQuery<Row> | undefined;

  function compileTemplate(db: Database): CompiledQuery<Row> {
    const placeholders = new Proxy({} as Input, {
      get: (_target, field) => new Placeholder(field),
    });
    const query = buildQuery(db, placeholders).compile(db);
    statementNamesBySql.set(query.sql, computeSha256(query.sql).slice(0, 32));
    return query;
  }

  return async (db, input) => {
    template ??= compileTemplate(db);
    const parameters = template.parameters.map((parameter) =>
      parameter instanceof Placeholder ? input[parameter.field as keyof Input] : parameter,
    );
    const { rows } = await db.executeQuery<Row>({ ...template, parameters });
    return rows;
  };
}

/** Returns undefined for SQL that did not come from `prepareQuery`. */
export function findStatementName(sql: string): string | undefined {
  return statementNamesBySql.get(sql);
}
