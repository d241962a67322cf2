export type InTurn = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** A queue: each piece of work starts once the one before it has ended, well or not. */
export function takingTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const done = last.then(work);
    last = done.catch(() => undefined);
    return done;
  };
}
