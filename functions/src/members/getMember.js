/** Each function reads through `transaction` when one is given. */

const toMember = (snapshot) => (snapshot?.exists ? { ...snapshot.data(), id: snapshot.id } : null);

const read = (source, transaction) => (transaction ? transaction.get(source) : source.get());

export async function getMember({ db }, uid, transaction) {
  return toMember(await read(db.doc(`users/${uid}`), transaction));
}

export async function getMemberByEmail({ db }, email, transaction) {
  const query = db.collection('users').where('email', '==', email).limit(1);
  return toMember((await read(query, transaction)).docs[0]);
}
