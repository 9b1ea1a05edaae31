// The modes of the fakes. The dev panel, the URL (`?billing=offline`) and tests set them.

const optionsByName = new Map();
const selectedModes = new Map();
const listeners = new Set();

/** Registers the mode `name`, whose default is `options[0]`. Returns a function that reads it. */
export const defineMode = (name, options) => {
  optionsByName.set(name, options);
  return () => selectedModes.get(name) ?? options[0];
};

export const listModes = () =>
  [...optionsByName].map(([name, options]) => ({
    name,
    options,
    selected: selectedModes.get(name) ?? options[0],
  }));

export const setMode = (name, mode) => {
  if (!optionsByName.get(name)?.includes(mode)) {
    throw new Error(`"${mode}" is not a defined option of the mode "${name}"`);
  }
  selectedModes.set(name, mode);
  listeners.forEach((listener) => listener(name, mode));
};

/** Calls `listener(name, mode)` on each `setMode`. Returns the unsubscribe function. */
export const subscribeToModes = (listener) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

export const resetModes = () => selectedModes.clear();
