/** Holds items until it is opened, and from then on passes them straight through. */
export function createGate<Item>() {
  const held: Item[] = [];
  let pass: (item: Item) => unknown = (item) => held.push(item);
  return {
    push: (item: Item) => void pass(item),
    open(receiver: (item: Item) => void) {
      pass = receiver;
      for (const item of held.splice(0)) receiver(item);
    },
  };
}
