import {
  onAuthStateChanged,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
} from 'firebase/auth';

export function createAuthService({ auth, callFunction }) {
  return {
    /** Calls `onUid` with the signed-in UID, or null, now and at each change. */
    subscribe: (onUid) => onAuthStateChanged(auth, (user) => onUid(user?.uid ?? null)),
    requestCode: (email) => callFunction('requestCode', { email }),
    async signInWithCode(email, code) {
      const { token } = await callFunction('verifyCode', { email, code });
      await signInWithCustomToken(auth, token);
    },
    signInWithPassword: (email, password) => signInWithEmailAndPassword(auth, email, password),
    setPassword: (password) => updatePassword(auth.currentUser, password),
    signOut: () => signOut(auth),
  };
}
