/** `accountJobs/{jobId}` is `{ kind, uid, runAt, attemptCount }` and the parameters of its kind. */

export function enqueueAccountJob({ db, clock }, writer, job) {
  writer.create(db.collection('accountJobs').doc(), { ...job, runAt: clock.now() });
}
