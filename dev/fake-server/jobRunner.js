/** Runs the modules' jobs on demand, without retries. */
export function createJobRunner(context, modules) {
  const jobs = modules.flatMap((module) => module.jobs ?? []);
  const queuedJobs = context.getTable('jobs');

  function runJob(name, data = {}) {
    const job = jobs.find((other) => other.name === name);
    if (!job) throw new Error(`No module of the fake server declares a job named "${name}".`);
    return context.runTransaction(() => job.handle(context, data));
  }

  async function runJobs() {
    for (let job = queuedJobs.find(); job; job = queuedJobs.find()) {
      queuedJobs.remove({ id: job.id });
      await runJob(job.name, job.data);
    }
  }

  return { runJob, runJobs };
}
