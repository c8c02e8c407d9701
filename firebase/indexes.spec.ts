import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { fieldOverrides, indexes } from './firestore.indexes.json';

// The emulator ignores indexes, so these tests read the queries from the source text. A query must
// name its collection and its fields in one statement, with the equality filters first.
const SOURCE_DIRECTORIES = ['../functions/src', '../mobile-app/src/services/firebase', '../tools'];
const QUERY_PATTERN = /collection\((?:firestore, )?COLLECTIONS\.(\w+)\)([^;]*);/g;
const FIELD_PATTERN = /(?:where|orderBy)\(\s*'(\w+)'(, 'desc')?/g;

function readSources(directory) {
  return readdirSync(path.join(__dirname, directory), { recursive: true })
    .filter((name) => name.endsWith('.ts') && !/\.spec\.ts$|testing|node_modules/.test(name))
    .map((name) => readFileSync(path.join(__dirname, directory, name), 'utf8'));
}

/** A field that is filtered and then ordered keeps its first position and takes that order. */
function parseQuery([, collectionGroup, clauses]) {
  const ordersByField = new Map(
    [...clauses.matchAll(FIELD_PATTERN)].map(([, fieldPath, descending]) => [
      fieldPath,
      descending ? 'DESCENDING' : 'ASCENDING',
    ]),
  );
  const fields = [...ordersByField].map(([fieldPath, order]) => ({ fieldPath, order }));
  return { collectionGroup, queryScope: 'COLLECTION', fields };
}

const queries = SOURCE_DIRECTORIES.flatMap(readSources)
  .flatMap((source) => [...source.matchAll(QUERY_PATTERN)])
  .map(parseQuery);
const compositeQueries = queries.filter(({ fields }) => fields.length > 1);

it.each(compositeQueries)('has an index for the query %j', (query) => {
  expect(indexes).toContainEqual(query);
});

it.each(indexes)('has a query for the index %j', (index) => {
  expect(compositeQueries).toContainEqual(index);
});

it.each(fieldOverrides.filter((override) => override.indexes.length === 0))(
  'has no query on the unindexed field $collectionGroup.$fieldPath',
  ({ collectionGroup, fieldPath }) => {
    const queriedFields = queries
      .filter((query) => query.collectionGroup === collectionGroup)
      .flatMap(({ fields }) => fields.map((field) => field.fieldPath));

    expect(queriedFields).not.toContain(fieldPath);
  },
);
