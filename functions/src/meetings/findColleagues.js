/** The most values that a Firestore `in` filter takes. */
const MAX_FILTER_VALUE_COUNT = 30;

/** Returns the active members of `orgId` that have one of `emails`, as a Map by address. */
export async function findColleagues({ db }, orgId, emails) {
  const queries = [];
  for (let start = 0; start < emails.length; start += MAX_FILTER_VALUE_COUNT) {
    const values = emails.slice(start, start + MAX_FILTER_VALUE_COUNT);
    queries.push(db.collection('users').where('email', 'in', values).get());
  }
  return new Map(
    (await Promise.all(queries))
      .flatMap(({ docs }) => docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id })))
      .filter((member) => member.orgId === orgId && member.status === 'active')
      .map((member) => [member.email, member]),
  );
}
