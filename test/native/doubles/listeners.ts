export function listeners() {
  const all = new Set();
  return {
    add(listener) {
      all.add(listener);
      return () => void all.delete(listener);
    },
    emit: (...values) => [...all].forEach((listener) => listener(...values)),
  };
}
