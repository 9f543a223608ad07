const toMember = (snapshot) => (snapshot?.exists ? { ...snapshot.data(), id: snapshot.id } : null);

export async function getMember({ db }, uid) {
  return toMember(await db.doc(`users/${uid}`).get());
}

export async function getMemberByEmail({ db }, email) {
  const { docs } = await db.collection('users').where('email', '==', email).limit(1).get();
  return toMember(docs[0]);
}
