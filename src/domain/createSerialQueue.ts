/** Runs `operation` once every earlier operation has settled, and returns its result. */
type Enqueue = <Result>(operation: () => Promise<Result>) => Promise<Result>;

export function createSerialQueue(): Enqueue {
  let queueTail: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = queueTail.then(operation);
    queueTail = result.catch(() => undefined);
    return result;
  };
}
