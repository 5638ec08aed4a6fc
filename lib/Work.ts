/** Keeps count of what is under way, so that a background task stays open until it ends. */
export class Work {
  private readonly running = new Set<Promise<unknown>>()

  track<Result>(job: Promise<Result>): Promise<Result> {
    const done = (): boolean => this.running.delete(settled)
    const settled: Promise<unknown> = job.then(done, done)
    this.running.add(settled)
    return job
  }

  async idle(): Promise<void> {
    while (this.running.size > 0) await Promise.all([...this.running])
  }
}
