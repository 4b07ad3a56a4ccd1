/** Runs the jobs it is given one at a time, in order. A failed job does not stop the next. */
export const createMutex = () => {
  let last = Promise.resolve();
  return job => {
    last = last.then(job, job);
    return last;
  };
};
