export function findCharacter(database, location, characterId) {
  return database.queryOne(
    'SELECT persona, notes FROM ai_characters WHERE location_id = $1 AND location_version = $2 AND id = $3',
    [location.id, location.version, characterId],
  );
}

/**
 * Returns the texts of the facts that share a word stem with `question`, best first. A fact with
 * `keywords` is matched on those alone. A stem counts for less the more facts it occurs in.
 */
export async function searchFacts(database, { question, facts, limit }) {
  const rows = await database.query(
    `WITH matches AS (
       SELECT fact_index, fact ->> 'text' AS text, 1.0 / count(*) OVER (PARTITION BY lexeme) AS weight
       FROM jsonb_array_elements($2) WITH ORDINALITY AS facts (fact, fact_index),
         unnest(to_tsvector('english', coalesce(fact ->> 'keywords', fact ->> 'text')))
       WHERE lexeme = ANY (tsvector_to_array(to_tsvector('english', $1)))
     )
     SELECT text FROM matches GROUP BY fact_index, text ORDER BY sum(weight) DESC, fact_index LIMIT $3`,
    [question, JSON.stringify(facts), limit],
  );
  return rows.map(({ text }) => text);
}
