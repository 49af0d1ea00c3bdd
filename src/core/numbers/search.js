/** The least whole number from 0 to `most` that `holds`, given that every greater one does too. */
export const leastThat = (holds, most) => {
  let [low, high] = [0, most];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (holds(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
};
