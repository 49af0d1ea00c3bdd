/** Makes a runner whose tasks go one at a time, in order, whether or not earlier ones fail. */
export const inTurn = () => {
  let last = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
};
